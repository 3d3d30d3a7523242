import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/base/Button';
import { Recount } from '../../components/dose/Recount';
import { SourceCard } from '../../components/dose/SourceCard';
import { Working } from '../../components/dose/Working';
import { Afterwards } from '../../components/layout/Afterwards';
import { NomogramTable } from '../../components/table/NomogramTable';
import { RangeStrip } from '../../components/table/RangeStrip';
import { useApp } from '../../services/appContext';
import type { Calculation } from '../../utils/dosing/calculation';
import type { Rate } from '../../utils/dosing/result';
import { sourceOf } from '../../utils/protocol/source';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorScreen } from './CalculatorScreen';

function renderTable({ result, request: { protocol } }: Calculation): ReactNode {
  const matched = result?.kind === 'start' ? null : result;
  return (
    <>
      <RangeStrip protocol={protocol} lab={matched?.lab} />
      <NomogramTable protocol={protocol} matchedTierId={matched?.tier.id} testID="adjust-table" />
    </>
  );
}

export function AdjustScreen({ navigation }: ScreenProps<'Adjust'>): ReactNode {
  const { actions } = useApp().patient.getState();
  const viewTable = useCallback((id: string) => navigation.navigate('Reference', { id }), [navigation]);
  // Each round starts the screen afresh: at the top, with the cursor in the lab field.
  const [round, setRound] = useState(0);

  const nextRound = (rate: Rate): void => {
    actions.carryRate(rate.unitsPerHour);
    setRound(round + 1);
  };

  const renderDetail = ({ result, request: { protocol } }: Calculation): ReactNode => {
    return (
      <>
        <SourceCard
          source={result?.source ?? sourceOf(protocol)}
          onViewTable={viewTable}
          testID={result ? 'adjust-source' : 'table-source'}
        />
        {result && (
          <Afterwards>
            <Working lines={result.working} idPrefix="adjust" />
            {result.kind === 'adjust' && !result.rate.unitsPerHour.isZero() && (
              <Button
                label="Next lab value at this rate"
                icon="next"
                onPress={() => nextRound(result.rate)}
                testID="adjust-next-round"
              />
            )}
            <Recount result={result} onRecount={actions.recount} />
          </Afterwards>
        )}
      </>
    );
  };

  return (
    <CalculatorScreen
      key={round}
      title="Adjust"
      mode="adjust"
      renderProtocol={renderTable}
      renderDetail={renderDetail}
    />
  );
}
