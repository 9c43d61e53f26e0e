import ShareLinkScreen from './ShareLinkScreen';

export const sharingRoutes = [{ name: 'ShareLink', component: ShareLinkScreen }];
