import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/base/Button';
import { DisclaimerText } from '../components/base/DisclaimerText';
import { Logo } from '../components/base/Logo';
import { Box } from '../components/base/primitives';
import { Heading, Text } from '../components/base/Text';
import { Checkbox } from '../components/fields/Checkbox';
import { Screen } from '../components/layout/Screen';
import { space } from '../components/theme/tokens';
import { useApp } from '../services/appContext';
import { builtInsAwaitingReview } from '../services/builtIns';

export function DisclaimerScreen(): ReactNode {
  const { settings, services } = useApp();
  const [qualified, setQualified] = useState(false);
  const accept = (): void =>
    void settings.getState().update({
      disclaimerAcceptedAt: new Date(services.clock.now()).toISOString(),
      disclaimerAppVersion: services.appVersion,
    });
  return (
    <Screen standalone>
      <Box style={styles.masthead}>
        <Logo size={64} />
        <Box>
          <Heading level={1} variant="figure">
            Tierline
          </Heading>
          <Text color="muted">Heparin nomogram calculator</Text>
        </Box>
      </Box>
      <DisclaimerText tablesUnchecked={builtInsAwaitingReview().length > 0} />
      <Checkbox
        label="I am a qualified clinician"
        checked={qualified}
        onChange={setQualified}
        testID="disclaimer-accept"
      />
      <Button
        label="Continue"
        look="primary"
        disabled={!qualified}
        onPress={accept}
        testID="disclaimer-continue"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: space.md, paddingTop: space.xl, paddingBottom: space.sm },
});
