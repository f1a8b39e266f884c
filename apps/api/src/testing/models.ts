import { getCutModels, type OfferedCutModel } from '@salon/contract/cut-models';
import sharp from 'sharp';
import type { Api, RawReply } from './request.ts';

export const SMALL_PHOTO = await sharp({ create: { width: 30, height: 40, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

export function uploadModel(
  api: Api,
  token: string,
  name: string,
  body: Uint8Array = SMALL_PHOTO,
): Promise<RawReply> {
  const query = new URLSearchParams({ name, gender: 'female', length: 'short' });
  return api.request('POST', `/operator/cut-models?${query}`, { token, body });
}

export async function offeredModel(api: Api, id: string): Promise<OfferedCutModel | undefined> {
  return (await api.call(getCutModels)).models.find((model) => model.id === id);
}
