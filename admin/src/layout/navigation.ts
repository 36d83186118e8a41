import type { SvgIconComponent } from '@mui/icons-material';
import CalendarMonthRounded from '@mui/icons-material/CalendarMonthRounded';
import EmailRounded from '@mui/icons-material/EmailRounded';
import ExploreRounded from '@mui/icons-material/ExploreRounded';
import FlagRounded from '@mui/icons-material/FlagRounded';
import ForumRounded from '@mui/icons-material/ForumRounded';
import HeadphonesRounded from '@mui/icons-material/HeadphonesRounded';
import HistoryRounded from '@mui/icons-material/HistoryRounded';
import HomeRounded from '@mui/icons-material/HomeRounded';
import KeyRounded from '@mui/icons-material/KeyRounded';
import MapRounded from '@mui/icons-material/MapRounded';
import MenuBookRounded from '@mui/icons-material/MenuBookRounded';
import NewspaperRounded from '@mui/icons-material/NewspaperRounded';
import PeopleRounded from '@mui/icons-material/PeopleRounded';
import SettingsRounded from '@mui/icons-material/SettingsRounded';
import SpaRounded from '@mui/icons-material/SpaRounded';

import type { WaitingCounts } from '../features/community/useWaitingCounts';

export interface NavigationItem {
  label: string;
  path: string;
  /** Other top-level paths whose pages belong to this item. */
  relatedPaths?: string[];
  Icon: SvgIconComponent;
  countName?: keyof WaitingCounts;
  isOwnerOnly?: boolean;
}

export const NAVIGATION_SECTIONS: { title: string; items: NavigationItem[] }[] = [
  {
    title: 'Teach',
    items: [
      { label: 'Overview', path: '/', Icon: HomeRounded },
      {
        label: 'Groups and codes',
        path: '/groups',
        relatedPaths: ['/codes', '/notices'],
        Icon: PeopleRounded,
      },
      { label: 'Inbox', path: '/inbox', Icon: EmailRounded, countName: 'inbox' },
      { label: 'Reports', path: '/reports', Icon: FlagRounded, countName: 'reports' },
      { label: 'Community', path: '/threads', Icon: ForumRounded },
      { label: 'Events', path: '/events', Icon: CalendarMonthRounded },
    ],
  },
  {
    title: 'Library',
    items: [
      { label: 'Courses and weeks', path: '/courses', Icon: MapRounded },
      { label: 'Tracks', path: '/tracks', Icon: HeadphonesRounded },
      { label: 'Readings', path: '/readings', Icon: MenuBookRounded },
      { label: 'Blog posts', path: '/blog', Icon: NewspaperRounded },
      { label: 'Wisdom', path: '/wisdom', Icon: SpaRounded },
      { label: 'Resources', path: '/resources', Icon: ExploreRounded },
    ],
  },
  {
    title: 'Manage',
    items: [
      { label: 'Settings', path: '/settings', Icon: SettingsRounded, isOwnerOnly: true },
      { label: 'Staff', path: '/staff', Icon: KeyRounded, isOwnerOnly: true },
      { label: 'Change log', path: '/audit', Icon: HistoryRounded },
    ],
  },
];
