import LibraryScreen from './LibraryScreen';

export const libraryTabs = [{ name: 'Library', component: LibraryScreen }];
