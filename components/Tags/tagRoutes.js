import TagsScreen from './TagsScreen';

export const tagRoutes = [{ name: 'Tags', component: TagsScreen }];
