import { DownloadsScreen } from '../../screens/subpages/practice/DownloadsScreen';
import { OfflinePracticeScreen } from '../../screens/subpages/practice/OfflinePracticeScreen';
import { PlayerScreen } from '../../screens/subpages/practice/PlayerScreen';
import { PracticeFinishedScreen } from '../../screens/subpages/practice/PracticeFinishedScreen';
import { PracticeHistoryScreen } from '../../screens/subpages/practice/PracticeHistoryScreen';
import { SessionEditorScreen } from '../../screens/subpages/practice/SessionEditorScreen';
import { RootStack, type ScreenGroup } from '../RootStack';

export const playerScreens: ScreenGroup = {
  restricted: (
    <>
      <RootStack.Screen
        name="Player"
        component={PlayerScreen}
        // iOS's swipe back would take drags that are meant for the scrub bar.
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <RootStack.Screen
        name="PracticeFinished"
        component={PracticeFinishedScreen}
        options={{ animation: 'fade' }}
      />
      <RootStack.Screen name="OfflinePractice" component={OfflinePracticeScreen} />
      <RootStack.Screen name="PracticeHistory" component={PracticeHistoryScreen} />
      <RootStack.Screen name="SessionEditor" component={SessionEditorScreen} />
      <RootStack.Screen name="Downloads" component={DownloadsScreen} />
    </>
  ),
};
