export { BrowseList } from './browse-list';
export { Carousel } from './carousel';
export { Price } from './facts';
export { HeartSlot } from './heart-slot';
export { HomeCard, listingPath } from './home-card';
export { MiniCard } from './mini-card';
