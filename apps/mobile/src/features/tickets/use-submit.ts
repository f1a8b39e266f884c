import { Refusal } from '@salon/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { commonStrings } from '../../strings/common';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { submit, type Write } from './unsent';

interface Submission {
  send: (write: Write) => void;
  busy: boolean;
  /** Why the last try failed, in the customer's words. */
  failure: string | undefined;
  /** The server said no, so sending the same again is of no use. */
  refused: boolean;
}

/** `onDone` is the one of the render that sent, and is not called if the screen has been left meanwhile. */
export function useSubmit(onDone: (outcome: 'sent' | 'kept') => void): Submission {
  const common = useStrings(commonStrings);
  const { mutate, isPending, isError, data } = useMutation({ mutationFn: submit, networkMode: 'always' });
  return {
    send: (write) => mutate(write, { onSuccess: (outcome) => outcome instanceof Refusal || onDone(outcome) }),
    busy: isPending,
    refused: data instanceof Refusal,
    failure: isError ? common.notSaved : data instanceof Refusal ? errorText(data) : undefined,
  };
}
