import type { Competition } from '@loadcall/shared/models/competition';
import type { StandingsRow } from '@loadcall/shared/models/results';
import type { TFunction } from 'i18next';
import { html, type Html } from '@/utils/printing/html';
import type { PrintSheet } from '@/utils/printing/printDocument';
import { joinDetails } from '@/utils/text/bidi';
import { describeRules } from './explanations';
import { describeIdentity, describeProgress } from './labels';
import { buildRowView, getStandingsTitle, type StandingsView } from './standingsView';

function renderRow(t: TFunction, view: StandingsView, row: StandingsRow): Html {
  const { name, cells, totalText } = buildRowView(t, view, row);
  return html`<tr>
    <td class="number">${row.rank}</td>
    <td><bdi>${name}</bdi> <span class="muted">${describeIdentity(t, row.entrant)}</span></td>
    ${cells.map(({ text }) => html`<td class="number">${text}</td>`)}
    <td class="number"><b>${totalText}</b></td>
  </tr>`;
}

export function buildResultSheet(
  t: TFunction,
  competition: Competition,
  view: StandingsView,
  printedAtText: string,
): PrintSheet {
  const { discipline } = view.sheet;
  const title = getStandingsTitle(t, view);
  const body = html`<h1>${title}</h1>
    <p>${joinDetails(competition.eventName, competition.name, competition.venueName, printedAtText)}</p>
    <p>
      <b
        >${joinDetails(t(`results.states.${discipline.state}`), describeProgress(t, discipline, view.countedRounds))}</b
      >
    </p>
    <table>
      <thead>
        <tr>
          <th class="number">${t('results.rank')}</th>
          <th>${t(`results.entrantKinds.${discipline.entrantKind}`)}</th>
          ${view.columns.map(({ shortLabel }) => html`<th class="number">${shortLabel}</th>`)}
          <th class="number">${t('results.total')}</th>
        </tr>
      </thead>
      <tbody>
        ${view.rows.map((row) => renderRow(t, view, row))}
      </tbody>
    </table>
    <p class="muted">${describeRules(t, view).join(' ')} ${view.openRound && t('results.bracketsHint')}</p>
    <div class="signatures">
      <div>${t('results.chiefJudge')}</div>
      <div>${t('results.meetDirector')}</div>
    </div>`;
  return { title, body };
}
