import PostcodeField from '@pannio/frontend/src/components/PostcodeField';
import { Button, FooterNote, ListCard, RadioRow } from '@pannio/frontend/src/components/ui';
import { usePostcode } from '@pannio/frontend/src/hooks/postcodeHooks';
import { spacing } from '@pannio/frontend/src/theme/tokens';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getPositionOverride, setPositionOverride } from '../adapters/positionOverride';

const PRESETS = {
  "The device's own position": null,
  'Berlin, Alexanderplatz': { lat: 52.5219, lng: 13.4132 },
  'Berlin, Tempelhof': { lat: 52.4699, lng: 13.3855 },
  'Berlin, Charlottenburg': { lat: 52.5163, lng: 13.3041 },
  Potsdam: { lat: 52.3906, lng: 13.0645 },
};

export default function PositionPanel({ onDone }) {
  const [postcodeText, setPostcodeText] = useState('');
  const postcode = usePostcode(postcodeText).data;
  const { data: override, refetch } = useQuery({
    queryKey: ['positionOverride'],
    queryFn: getPositionOverride,
  });

  async function applyPosition(position) {
    await setPositionOverride(position);
    await refetch();
    onDone();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PostcodeField value={postcodeText} onChange={setPostcodeText} />
      <Button
        variant="secondary"
        isCompact
        label="Move to this postcode"
        isDisabled={!postcode}
        onPress={() => applyPosition(postcode)}
      />
      <ListCard role="radiogroup">
        {Object.entries(PRESETS).map(([name, position]) => (
          <RadioRow
            key={name}
            title={name}
            isSelected={position?.lat === override?.lat}
            onPress={() => applyPosition(position)}
          />
        ))}
      </ListCard>
      {override && (
        <FooterNote>
          The app sees {override.lat}, {override.lng}
        </FooterNote>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.lg } });
