import { ALL_THREADS } from '../../services/threads';
import { BlockedPeople } from './BlockedPeople';
import { Chat } from './Chat';
import { PostAnnouncement } from './PostAnnouncement';
import { Reports } from './Reports';
import { Thread } from './Thread';

export default [
  {
    name: 'Chat',
    place: 'tab',
    path: 'chat',
    title: 'Chat',
    component: Chat,
    icon: 'forum-outline',
    badge: (club) => club.unread,
    warm: [ALL_THREADS],
  },
  { name: 'Thread', place: 'club', path: 'chat/:threadId', title: 'Chat', component: Thread },
  {
    name: 'BlockedPeople',
    place: 'club',
    path: 'blocked',
    title: 'Blocked people',
    component: BlockedPeople,
  },
  {
    name: 'PostAnnouncement',
    place: 'club',
    path: 'announce',
    title: 'Post an announcement',
    component: PostAnnouncement,
    needs: 'announcement.post',
    icon: 'bullhorn-outline',
    tile: { group: 'chat', says: 'Tell everyone in the club' },
  },
  {
    name: 'Reports',
    place: 'club',
    path: 'reports',
    title: 'Reported messages',
    component: Reports,
    needs: 'report.review',
    icon: 'flag-outline',
    tile: { group: 'chat', says: 'Remove one, or let it stand' },
  },
];
