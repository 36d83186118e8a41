import { renderAccountLockLayout } from '../../components/tabs/journal/lock/lockLayouts';
import { AccountScreen } from '../../screens/subpages/account/AccountScreen';
import { ChangeNameScreen } from '../../screens/subpages/account/ChangeNameScreen';
import { ChangePasswordScreen } from '../../screens/subpages/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/subpages/account/DeleteAccountScreen';
import { RegisterScreen } from '../../screens/subpages/account/RegisterScreen';
import { SignInScreen } from '../../screens/subpages/account/SignInScreen';
import { RootStack, type ScreenGroup } from '../RootStack';

export const accountScreens: ScreenGroup = {
  open: (
    <>
      <RootStack.Group screenLayout={renderAccountLockLayout}>
        <RootStack.Screen name="Register" component={RegisterScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="Account" component={AccountScreen} />
      </RootStack.Group>
      <RootStack.Screen name="ChangeName" component={ChangeNameScreen} />
      <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  ),
};
