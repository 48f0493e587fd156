export {
  createMarket,
  type MarketOptions,
  type SampleAdvert,
  type SampleHome,
  type SampleMarket,
} from './market/market';
export { recentPicture } from './pictures/recent';
export { addressesOf, SAMPLE_PATH, THAI_FONT_PATH } from './portals/addresses';
export { answerRequest, textAnswer, type PortalAnswer } from './portals/answer';
export { listenOnLoopback, sendAnswer, type LoopbackSite } from './portals/listen';
export { PORTALS, type Portal } from './portals/portals';
export { seeded } from './random';
