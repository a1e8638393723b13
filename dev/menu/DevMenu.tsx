import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, spacing } from '@/constants/theme';
import { DAY_MS } from '@/lib/time/units';
import { resetDatabase } from '@/stores/backup/recover-database';
import type { LaunchStore } from '@/stores/launch-store';

import { BILLING_OUTCOMES, type BillingOutcome } from '../billing.fake';
import type { DevServices } from '../dev-services';
import { DevButton } from './DevButton';
import { createIndexedDbFileStore } from '../preview/preview-sql-js';
import { loadSampleData } from '../sample-data/load-sample-data';

export type DevMenuProps = { services: DevServices; launchStore: LaunchStore };

export function DevMenu({ services, launchStore }: DevMenuProps): ReactNode {
  const { billing, clock } = services;
  const { runtime, launchApp } = useStore(launchStore);
  const [selectedOutcome, setSelectedOutcome] = useState(billing.getOutcome);

  function selectOutcome(outcome: BillingOutcome): void {
    billing.setOutcome(outcome);
    setSelectedOutcome(outcome);
  }

  async function setOwnership(isOwned: boolean): Promise<void> {
    billing.setOwnership(isOwned);
    await runtime?.entitlementStore.getState().verifyEntitlement();
  }

  /** Review, Stats and Brewed show their samples only with Pro. */
  async function loadSamplesWithPro(): Promise<void> {
    await setOwnership(true);
    if (runtime) await loadSampleData(runtime);
  }

  async function advanceOneDay(): Promise<void> {
    clock.advance(DAY_MS);
    await runtime?.entitlementStore.getState().verifyEntitlement();
    runtime?.lifecycle.emitTimeChange();
  }

  async function resetApp(): Promise<void> {
    clock.reset();
    billing.setOwnership(false);
    selectOutcome('succeed');
    await Promise.all([resetDatabase(services), AsyncStorage.clear()]);
    if (Platform.OS !== 'web') return launchApp();
    // IndexedDB answers this read after the pending write, which the reload would abort.
    await createIndexedDbFileStore().listFileNames();
    // A remounted router would return to the address at which the page was loaded.
    location.assign('/');
  }

  return (
    <View style={styles.menu}>
      <DevButton label="Load sample data" onPress={loadSamplesWithPro} />
      <DevButton label="Reset app" onPress={resetApp} />
      <DevButton label="Advance clock 1 day" onPress={advanceOneDay} />
      <Text style={styles.caption}>Store account</Text>
      <DevButton label="Grant Pro" onPress={() => setOwnership(true)} />
      <DevButton label="Lapse Pro" onPress={() => setOwnership(false)} />
      <Text style={styles.caption}>Billing outcome</Text>
      {BILLING_OUTCOMES.map((outcome) => (
        <DevButton
          key={outcome}
          label={outcome}
          isSelected={outcome === selectedOutcome}
          onPress={() => selectOutcome(outcome)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.sm },
  caption: { width: '100%', fontSize: 11, color: colors.textTertiary },
});
