import type { Plan } from '@pickleball/core/plans/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { grow, Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';

interface DetailLineProps {
  icon: IconName;
  text: string;
  detail?: string;
  testID?: string;
}

export function DetailLine({ icon, text, detail, testID }: DetailLineProps): ReactElement {
  const theme = useTheme();
  return (
    <Row style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={theme.muted} />
      </View>
      <View style={grow} testID={testID}>
        <AppText userText>{text}</AppText>
        {Boolean(detail) && (
          <AppText variant="caption" muted userText>
            {detail}
          </AppText>
        )}
      </View>
    </Row>
  );
}

export function PlaceLine({ plan }: { plan: Pick<Plan, 'venue' | 'placeText'> }): ReactElement | null {
  const name = plan.venue?.name ?? plan.placeText;
  if (!name) return null;
  return <DetailLine icon="location-outline" text={name} detail={plan.venue?.address} testID="plan-where" />;
}

export function OrganizerLine({ plan: { people, ownerId } }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const organizer = people.find(({ id }) => id === ownerId);
  const text = organizer ? t('plans.organizedBy', { name: organizer.displayName }) : t('plans.organizerLeft');
  return <DetailLine icon="person-outline" text={text} testID="plan-organizer" />;
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' }, icon: { paddingTop: 2 } });
