import type { Health } from '@salon/contract/health';
import type { Finding } from './finding.ts';

export function examineHealth({ readOnly, overdueJobs, failingJobs, clockLeap }: Health): Finding[] {
  const faults = {
    Writes:
      readOnly && 'The database is read-only, as a replica or a full disk makes it. Check DATABASE_URL.',
    Clock:
      clockLeap &&
      `It leapt from ${clockLeap.from} to ${clockLeap.to}, so jobs that draw or delete wait. Correct it, or run "salon confirm clock".`,
    Jobs: [
      overdueJobs.length > 0 && `Overdue: ${overdueJobs.join(', ')}. Is a server running?`,
      failingJobs.length > 0 && `Failing: ${failingJobs.join(', ')}. The log has the cause.`,
    ]
      .filter(Boolean)
      .join(' '),
  };
  return Object.entries(faults).flatMap(([subject, text]) =>
    text ? [{ subject, verdict: 'FIX', text }] : [],
  );
}
