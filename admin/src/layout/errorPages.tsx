import { Button } from '@mui/material';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { SectionCard } from '../components/SectionCard';

const overviewButton = (
  <Button component={Link} to="/" variant="contained">
    Go to the overview
  </Button>
);

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <SectionCard>
        <EmptyState
          title="There is nothing here"
          message="The link may be old, or mistyped."
          action={overviewButton}
        />
      </SectionCard>
    </Page>
  );
}

export function AccessDeniedPage(): ReactElement {
  return (
    <Page title="For owners">
      <SectionCard>
        <EmptyState
          title="Only an owner can open this page"
          message="If something here needs changing, please ask the person who invited you."
          action={overviewButton}
        />
      </SectionCard>
    </Page>
  );
}

export function CrashPage(): ReactElement {
  return (
    <div role="alert">
      <EmptyState
        title="Something went wrong"
        message="Everything that you saved is safe. Reloading the page usually helps."
        action={
          <Button variant="contained" onClick={() => window.location.reload()}>
            Reload
          </Button>
        }
      />
    </div>
  );
}
