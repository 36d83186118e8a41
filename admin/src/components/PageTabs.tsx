import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

interface PageTabsProps {
  label: string;
  labelsByPath: Record<string, string>;
  currentPath: string;
}

/** Tabs that link to sibling pages. */
export function PageTabs({ label, labelsByPath, currentPath }: PageTabsProps): ReactElement {
  return (
    <Tabs value={currentPath} aria-label={label}>
      {Object.entries(labelsByPath).map(([path, tabLabel]) => (
        <Tab key={path} component={Link} to={path} value={path} label={tabLabel} />
      ))}
    </Tabs>
  );
}
