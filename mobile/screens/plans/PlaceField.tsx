import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VenuePickerSheet } from '@/screens/venues/VenuePickerSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { IconButton } from '@/components/ui/IconButton';
import { grow, Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/theme';
import type { PlanForm } from './usePlanForm';
import { PlaceLine } from './DetailLine';

/** A venue from the map, or free text. */
export function PlaceField({ form: { draft, errors, change } }: { form: PlanForm }): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <View style={{ gap: SPACE.xs }}>
      <FieldLabel>{t('plans.place')}</FieldLabel>
      {draft.venue ? (
        <Card testID="plan-venue">
          <Row>
            <View style={grow}>
              <PlaceLine plan={draft} />
            </View>
            <IconButton
              icon="close"
              label={t('plans.removeVenue')}
              onPress={() => change({ venue: null })}
              testID="remove-venue"
            />
          </Row>
        </Card>
      ) : (
        <TextField
          label={t('plans.place')}
          hideLabel
          defaultValue={draft.placeText}
          onChangeText={(placeText) => change({ placeText })}
          error={errors.placeText}
          testID="plan-place"
        />
      )}
      <Button
        variant="text"
        icon="map-outline"
        label={t('plans.chooseOnMap')}
        onPress={() => setPicking(true)}
        testID="choose-venue"
      />
      {isPicking && (
        <VenuePickerSheet
          onPick={(venue) => {
            change({ venue });
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
