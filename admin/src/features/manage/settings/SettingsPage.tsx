import { providerSchema } from '@stillpond/contract/records/provider';
import { settingsRoutes } from '@stillpond/contract/routes/admin/settings';
import type { ReactElement } from 'react';
import { TextInput, useNotify } from 'react-admin';

import { useRouteQuery } from '../../../api/routeHooks';
import { sendRequest } from '../../../api/sendRequest';
import { EditForm } from '../../../components/form/EditForm';
import { FieldRow } from '../../../components/form/FieldRow';
import { UrlInput } from '../../../components/form/UrlInput';
import { MarkdownInput } from '../../../components/markdown/MarkdownInput';
import { Page } from '../../../components/Page';
import { QueryResult } from '../../../components/QueryResult';
import { SectionCard } from '../../../components/SectionCard';
import { CrisisLinesInput } from './CrisisLinesInput';

export function SettingsPage(): ReactElement {
  const notify = useNotify();
  // `gcTime: 0` keeps the form from starting with a cached, stale version.
  const query = useRouteQuery(settingsRoutes.get, {}, { gcTime: 0 });
  return (
    <Page title="Settings" subtitle="What the app tells people about you">
      <QueryResult query={query}>
        {(settings) => (
          <EditForm
            record={settings}
            schema={providerSchema}
            fetchRecord={() => sendRequest(settingsRoutes.get, {})}
            updateRecord={(body) => sendRequest(settingsRoutes.update, { body })}
            onSaved={notify}
          >
            <ContactCard />
            <StoreLinksCard />
            <SectionCard
              title="Your crisis lines"
              description="Shown on “Need help now?”, together with the national lines for the phone’s region."
            >
              <CrisisLinesInput />
            </SectionCard>
            <PolicyCards />
          </EditForm>
        )}
      </QueryResult>
    </Page>
  );
}

function ContactCard(): ReactElement {
  return (
    <SectionCard title="About you" description="Shown in the app and on invitations.">
      <FieldRow>
        <TextInput source="name" label="Your organisation, or your name" />
        <UrlInput source="websiteUrl" label="Website (optional)" />
      </FieldRow>
      <FieldRow>
        <TextInput source="contactEmail" label="E-mail (optional)" type="email" />
        <TextInput source="contactPhone" label="Phone (optional)" type="tel" />
        <TextInput
          source="replyTime"
          label="You usually reply within"
          helperText="For example, “two working days”."
        />
      </FieldRow>
    </SectionCard>
  );
}

function StoreLinksCard(): ReactElement {
  return (
    <SectionCard
      title="Where to get the app"
      description="The QR code on an invitation leads to a page with these links."
    >
      <FieldRow>
        <UrlInput source="appStoreUrl" label="App Store link, for iPhone" />
        <UrlInput source="playStoreUrl" label="Google Play link, for Android" />
      </FieldRow>
    </SectionCard>
  );
}

function PolicyCards(): ReactElement {
  return (
    <>
      <SectionCard title="Community" description="Members agree to these before they take part.">
        <MarkdownInput source="guidelinesMarkdown" label="Community guidelines" />
      </SectionCard>
      <SectionCard
        title="Privacy"
        description="Shown in the app and on your public privacy page. Please check that it is true for you."
      >
        <MarkdownInput source="privacyMarkdown" label="Privacy notice" />
      </SectionCard>
    </>
  );
}
