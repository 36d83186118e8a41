import { BlogPostScreen } from '../../screens/subpages/learn/BlogPostScreen';
import { ReadingScreen } from '../../screens/subpages/learn/ReadingScreen';
import { EventScreen } from '../../screens/subpages/more/EventScreen';
import { HelpScreen } from '../../screens/subpages/more/HelpScreen';
import { RootStack, type ScreenGroup } from '../RootStack';

export const learnScreens: ScreenGroup = {
  restricted: (
    <>
      <RootStack.Screen name="Reading" component={ReadingScreen} />
      <RootStack.Screen name="BlogPost" component={BlogPostScreen} />
      <RootStack.Screen name="Event" component={EventScreen} />
    </>
  ),
  open: <RootStack.Screen name="Help" component={HelpScreen} />,
};
