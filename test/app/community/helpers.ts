import type { Member } from '@stillpond/contract/routes/access';
import { fireEvent, screen } from '@testing-library/react-native';

import { createMember } from '../../fakeServer/fixtures';
import { actAndSettle, renderApp } from '../rig/renderApp';
import { signInTestPhone } from '../rig/testPhone';

export async function renderMemberApp(fields: Partial<Member> = {}, code?: string) {
  const app = await renderApp({ code });
  const member = createMember(fields);
  await actAndSettle(() => signInTestPhone(app.phone, member));
  return { ...app, member, community: app.server.community };
}

export function typeText(label: string | RegExp, text: string) {
  return actAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
