import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@stillpond/contract/limits';
import { CONTACT_CATEGORIES, type ContactMessage } from '@stillpond/contract/records/contact';
import { contactRoutes } from '@stillpond/contract/routes/contact';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDraftForm } from '../../hooks/community/useDraftForm';
import { sendMessage } from '../../stores/community/messageStore';
import { useContentStore } from '../../stores/contentStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../utils/toast';
import { AccountIntroduction } from '../account/AccountIntroduction';
import { Banner } from '../common/banner/Banner';
import { ChipGroup } from '../common/chips/ChipGroup';
import { FieldFrame } from '../common/fields/FieldFrame';
import { FormTextField } from '../common/fields/FormTextField';
import { PageScroll } from '../common/layout/PageScroll';
import { Text } from '../common/text/Text';
import { DraftActions } from '../community/drafts/DraftActions';
import { SignInBanner } from './SignInBanner';

interface ContactFormProps {
  messages: ContactMessage[] | undefined;
  onSent: () => void;
}

export function ContactForm({ messages, onSent }: ContactFormProps): ReactElement {
  const { t } = useTranslation(['contact', 'common']);
  const navigation = useNavigation();
  const replyTime = useContentStore(({ provider }) => provider?.replyTime);
  const isSignInExpired = useSessionStore((state) => state.isSignInExpired);
  const { form, submission, ...draft } = useDraftForm({
    draftKey: 'contact',
    schema: contactRoutes.send.body,
    pristineValues: { category: 'practice', body: '' },
    sentRecords: messages,
    async send(values) {
      await sendMessage(values);
      showToast(t('sent'));
      onSent();
    },
  });
  const { field: category } = useController({ control: form.control, name: 'category' });

  return (
    <PageScroll>
      <AccountIntroduction>
        <Text variant="small">{t('introduction')}</Text>
        {replyTime !== undefined && (
          <Text variant="smallStrong">{t('replyTime', { replyTime })}</Text>
        )}
      </AccountIntroduction>
      <Banner
        message={t('notForEmergencies')}
        action={{ label: t('common:needHelp'), onPress: () => navigation.navigate('Help') }}
      />
      <FieldFrame label={t('categoryLabel')} hint={t(`categoryHints.${category.value}`)}>
        <ChipGroup
          label={t('categoryLabel')}
          options={CONTACT_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
          value={category.value}
          onChange={category.onChange}
        />
      </FieldFrame>
      <FormTextField
        control={form.control}
        name="body"
        label={t('bodyLabel')}
        multiline
        readOnly={submission.isSubmitting}
        characterLimit={LIMITS.postLength}
      />
      {isSignInExpired && <SignInBanner />}
      <DraftActions submitLabel={t('send')} submission={submission} draft={draft} />
    </PageScroll>
  );
}
