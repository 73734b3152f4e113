import { screen } from '@testing-library/react-native';
import { useAccount } from '@/features/account/account-store';
import { openApp, routeFiles } from '../support/phone';

// jest-expo has no mock of Android's light sensor, which importing expo-sensors requires.
jest.mock('expo-sensors', () => ({ Magnetometer: { isAvailableAsync: async () => false } }));

const STAFF_PROFILE = {
  id: 'staff-1',
  authId: 'staff-1',
  displayName: 'Nur Izzati',
  role: 'staff',
  locale: 'system',
  prayerMethod: 'auto',
  createdAt: 0,
};

/** `(tabs)/me.tsx` gives `/me`, and `visa/[id].tsx` gives `/visa/1`. */
function convertFileToLink(routeFile) {
  const path = routeFile.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '');
  return `/${path.replace(/\[.+?\]/g, '1')}`;
}

const links = routeFiles.filter((file) => !file.endsWith('_layout.tsx')).map(convertFileToLink);

// React Native throws on a string outside <Text>, which a browser and the test renderer accept.
function findTextOutsideTextElements(node, parentType) {
  if (typeof node === 'string') return /Text|TSpan/.test(parentType) ? [] : [node];
  return (node.children ?? []).flatMap((child) => findTextOutsideTextElements(child, node.type));
}

describe.each(['a guest', 'a signed-in user'])('for %s', (userKind) => {
  test.each(links)('%s renders', async (link) => {
    const role = link.startsWith('/guide-console') ? 'mutawwif' : 'staff';
    useAccount.setState({ profile: userKind === 'a guest' ? null : { ...STAFF_PROFILE, role } });
    await openApp(link);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(findTextOutsideTextElements({ children: [screen.toJSON()].flat() })).toEqual([]);
  });
});
