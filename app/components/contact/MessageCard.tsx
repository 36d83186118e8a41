import type { ContactMessage } from '@stillpond/contract/records/contact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/spacing';
import { useToday } from '../../hooks/useToday';
import { useContentStore } from '../../stores/contentStore';
import { formatPostTime } from '../../utils/posts';
import { Badge } from '../common/badge/Badge';
import { Card } from '../common/card/Card';
import { Text } from '../common/text/Text';

const STATUS_BADGES = {
  open: { tone: 'accent', icon: 'time' },
  answered: { tone: 'done', icon: 'checkmark-circle' },
  closed: { tone: 'neutral', icon: 'archive' },
} as const;

interface MessageCardProps {
  message: ContactMessage;
  isAnswerNew: boolean;
}

export function MessageCard({ message, isAnswerNew }: MessageCardProps): ReactElement {
  const { t } = useTranslation('contact');
  const today = useToday();
  const replyTime = useContentStore(({ provider }) => provider?.replyTime);
  const { category, status, answeredAt, answeredBy } = message;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text variant="smallStrong">{t(`categories.${category}`)}</Text>
          <Text variant="caption" color="textMuted">
            {formatPostTime(message.createdAt, today)}
          </Text>
        </View>
        <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
      </View>
      <Text selectable>{message.body}</Text>
      {status === 'open' && replyTime !== undefined && (
        <Text variant="small" color="textMuted">
          {t('replyTime', { replyTime })}
        </Text>
      )}
      {answeredAt !== null && (
        <Card tone="accent" style={styles.answer}>
          <View style={styles.header}>
            <View style={styles.heading}>
              <Text variant="smallStrong">
                {answeredBy === null ? t('answer') : t('answerFrom', { name: answeredBy })}
              </Text>
              <Text variant="caption" color="textMuted">
                {formatPostTime(answeredAt, today)}
              </Text>
            </View>
            {isAnswerNew && <Badge label={t('newAnswer')} tone="strong" />}
          </View>
          <Text selectable>{message.reply}</Text>
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  heading: { flexShrink: 1 },
  answer: { gap: spacing.sm, padding: spacing.md },
});
