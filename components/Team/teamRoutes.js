import InviteScreen from './InviteScreen';
import JoinTeamScreen from './JoinTeamScreen';
import ScanJoinLinkScreen from './ScanJoinLinkScreen';
import TeamScreen from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen },
  { name: 'Invite', component: InviteScreen },
  { name: 'JoinTeam', component: JoinTeamScreen },
  { name: 'ScanJoinLink', component: ScanJoinLinkScreen },
];
