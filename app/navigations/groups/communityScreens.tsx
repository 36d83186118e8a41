import { CommunityGate } from '../../components/community/gate/CommunityGate';
import { BlockedMembersScreen } from '../../screens/subpages/community/BlockedMembersScreen';
import { CommunityScreen } from '../../screens/subpages/community/CommunityScreen';
import { ContactScreen } from '../../screens/subpages/community/ContactScreen';
import { GuidelinesScreen } from '../../screens/subpages/community/GuidelinesScreen';
import { NewThreadScreen } from '../../screens/subpages/community/NewThreadScreen';
import { ThreadScreen } from '../../screens/subpages/community/ThreadScreen';
import { RootStack, type ScreenGroup } from '../RootStack';

export const communityScreens: ScreenGroup = {
  restricted: (
    <>
      <RootStack.Group screenLayout={({ children }) => <CommunityGate>{children}</CommunityGate>}>
        <RootStack.Screen name="Community" component={CommunityScreen} />
        <RootStack.Screen name="Thread" component={ThreadScreen} />
        <RootStack.Screen name="NewThread" component={NewThreadScreen} />
        <RootStack.Screen name="Guidelines" component={GuidelinesScreen} />
        <RootStack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      </RootStack.Group>
      <RootStack.Screen name="Contact" component={ContactScreen} />
    </>
  ),
};
