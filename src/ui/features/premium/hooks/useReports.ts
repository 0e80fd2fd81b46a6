import { reportOf, type Report, type ReportKind } from '@turnout/core/reports/report';
import { useIsManager, useIsPremium, useWholeTeam } from '@ui/shared/hooks/useTeam';
import { useMemo, useState } from 'react';

import { sheetsOf, type Sheet } from '../sheets/sheets';

type ReportsState =
  | { kind: 'upsell' }
  | { kind: 'player' }
  | { kind: 'empty'; report: Report }
  | { kind: 'ready'; report: Report; sheet: Sheet };

export function useReports(year: number) {
  const isPremium = useIsPremium();
  const isManager = useIsManager();
  const teamState = useWholeTeam();
  const [{ kind, page }, show] = useState({ kind: 'scorers' as ReportKind, page: 1 });
  const report = useMemo(() => reportOf(teamState, kind, year), [teamState, kind, year]);

  function stateOf(): ReportsState {
    if (!isPremium) return { kind: 'upsell' };
    if (!isManager) return { kind: 'player' };
    const sheets = sheetsOf(report);
    const sheet = sheets[page - 1] ?? sheets.at(-1);
    return sheet ? { kind: 'ready', report, sheet } : { kind: 'empty', report };
  }

  return {
    state: stateOf(),
    showReport: (next: ReportKind) => show({ kind: next, page: 1 }),
    showPage: (next: number) => show({ kind, page: next }),
  };
}
