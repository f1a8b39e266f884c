import { getChain, getIcon, getLogo, removeLogo, updateChain, uploadLogo } from '@salon/contract/chain';
import { listLegalTexts, publishLegalText, resetLegalText } from '@salon/contract/legal';
import {
  getStorePrices,
  listPrices,
  removeStorePrices,
  setChainPrices,
  setStorePrices,
} from '@salon/contract/prices';
import { readPicture } from '../../adapters/media/pictures.ts';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { changeLogo, changeSettings } from './change-chain.ts';
import { sendLegalPage } from './legal/page.ts';
import { allLegalTexts, setLegalText } from './legal/texts.ts';
import { sendPicture } from './pictures.ts';
import { allPrices, PRICES_TOPIC, pricesAt, setPrices } from './prices.ts';
import { readChain } from './read-chain.ts';

export const chainFeature: Feature = {
  routes: [
    route(getChain, ({ deps }) => readChain(deps.db)),
    route(updateChain, ({ deps, actor, body }) => changeSettings(deps, actor, body)),
    route(uploadLogo, async ({ deps, actor, file }) =>
      changeLogo(deps, actor, await readPicture('The logo', file)),
    ),
    route(removeLogo, ({ deps, actor }) => changeLogo(deps, actor, null)),
    route(getLogo, ({ deps, c }) => sendPicture(deps, 'logo', c.req.header('if-none-match'))),
    route(getIcon, ({ deps, params, c }) => sendPicture(deps, params.name, c.req.header('if-none-match'))),

    route(listLegalTexts, async ({ deps }) => ({ texts: await allLegalTexts(deps) })),
    route(publishLegalText, ({ deps, actor, params, body }) => setLegalText(deps, actor, params, body.text)),
    route(resetLegalText, ({ deps, actor, params }) => setLegalText(deps, actor, params, null)),

    publicRead(getStorePrices, {
      dependsOn: ({ params }) => [PRICES_TOPIC, [STORES_TOPIC, params.code]],
      sharedMaxAgeSeconds: 60,
      read: async ({ deps, params }) => ({ prices: await pricesAt(deps.db, params.code) }),
    }),
    route(listPrices, ({ deps }) => allPrices(deps.db)),
    route(setChainPrices, ({ deps, actor, body }) => setPrices(deps, actor, null, body)),
    route(setStorePrices, ({ deps, actor, params, body }) => setPrices(deps, actor, params.code, body)),
    route(removeStorePrices, ({ deps, actor, params }) => setPrices(deps, actor, params.code, null)),
  ],
  pages: { '/legal/:page': sendLegalPage },
};
