import { totalsByMaterial, totalsByUnit, type Load } from '@earthworks/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Fill, Inline, Text } from '@/components/ui';
import { hasOwnVehicle } from '@/features/loads/hauls';
import { useWording } from '@/features/wording/use-wording';
import { useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';

interface LineProps {
  name: string;
  detail?: string;
  count: number;
  amount: string;
  testID: string;
}

const TotalLine = memo(function TotalLine({ name, detail, count, amount, testID }: LineProps): ReactElement {
  return (
    <Inline top accessible testID={testID}>
      <Fill>
        <Text>
          {name}
          {detail !== undefined && <Text tone="secondary">{` · ${detail}`}</Text>}
        </Text>
      </Fill>
      <Text tone="secondary">{`${count}\u00A0×`}</Text>
      <Text variant="amount" style={styles.amount}>
        {amount}
      </Text>
    </Inline>
  );
});

/**
 * A line for each material, and one for each vehicle that was not its shift's.
 * `loads` is newest first, and the lines keep the order in which they first came.
 */
export function MaterialTotals({ loads }: { loads: readonly Load[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const shifts = new Map(useRecords((state) => state.shifts).map((shift) => [shift.id, shift]));
  const oldestFirst = [...loads].reverse();
  const counted = oldestFirst.filter((load) => hasOwnVehicle(load, shifts.get(load.shiftId)));
  const vehicleIds = [...new Set(counted.map((load) => load.vehicleId))];

  return (
    <Column>
      <Column gap="xs">
        {totalsByMaterial(oldestFirst).map(({ materialId, direction, unit, quantity, count }) => (
          <TotalLine
            key={`${materialId} ${direction} ${unit}`}
            testID="material-total"
            name={wording.name('material', materialId)}
            detail={t(`directions.${direction}`)}
            count={count}
            amount={format.quantity(quantity, unit)}
          />
        ))}
      </Column>
      {vehicleIds.length > 0 && (
        <Column gap="xs">
          {vehicleIds.map((vehicleId) => {
            const carried = counted.filter((load) => load.vehicleId === vehicleId);
            return (
              <TotalLine
                key={vehicleId}
                testID="vehicle-total"
                name={wording.name('vehicle', vehicleId)}
                count={carried.length}
                amount={wording.totals(totalsByUnit(carried))}
              />
            );
          })}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { minWidth: 76, textAlign: 'right' } });
