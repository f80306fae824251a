import type { ScreenDefinition } from '../ScreenDefinition';
import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { InviteScreen } from './InviteScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';
import { TeamScreen } from './TeamScreen';

export const accountsScreens: ScreenDefinition[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', stage: 'signedOut' },
  {
    name: 'CreateOrganisation',
    component: CreateOrganisationScreen,
    path: 'welcome',
    stage: 'noOrganisation',
  },
  { name: 'Team', component: TeamScreen, path: 'team' },
  { name: 'Invite', component: InviteScreen, path: 'team/invite', under: 'Team', needs: 'invite' },
  { name: 'Settings', component: SettingsScreen, path: 'settings' },
];
