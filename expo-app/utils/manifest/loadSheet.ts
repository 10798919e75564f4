import type { Competition } from '@loadcall/shared/models/competition';
import type { Load, Slot } from '@loadcall/shared/models/manifest';
import type { TFunction } from 'i18next';
import { html, type Html } from '@/utils/printing/html';
import type { PrintSheet } from '@/utils/printing/printDocument';
import { getPersonName } from '@/utils/roster/athleteText';
import { joinDetails } from '@/utils/text/bidi';
import type { Formatter } from '@/utils/text/format';
import { formatRound } from './loadText';

function buildSlotRow(t: TFunction, slot: Slot): Html {
  return html`<tr>
    <td>${slot.position}</td>
    <td><bdi>${getPersonName(t, slot.jumperName)}</bdi></td>
    <td>${slot.bib ?? ''}</td>
    <td><bdi>${slot.teamName ?? ''}</bdi></td>
    <td>${formatRound(t, slot)}</td>
    <td class="number">☐</td>
  </tr>`;
}

/** One page for each load, with a box to tick as each jumper boards. */
export function buildLoadSheet(
  t: TFunction,
  formatter: Formatter,
  { name, zone }: Competition,
  loads: Load[],
): PrintSheet {
  const title = joinDetails(t('manifestDesk.loadSheet'), name);
  const pages = loads.map(({ number, aircraft, callTime, slots }) => {
    const call = t('manifest.call', { time: formatter.formatZonedTime(callTime, zone) });
    return html`<section class="page">
      <p class="muted">${joinDetails(title, formatter.formatDate(callTime, zone, 'medium'))}</p>
      <h1>${joinDetails(t('manifest.loadNumber', { number }), aircraft)}</h1>
      <h2>${joinDetails(call, t('manifest.jumperCount', { count: slots.length }))}</h2>
      <table>
        <thead>
          <tr>
            <th>${t('manifestDesk.slot')}</th>
            <th>${t('entryImport.fields.name')}</th>
            <th>${t('manifestDesk.bib')}</th>
            <th>${t('manifestDesk.team')}</th>
            <th>${t('manifestDesk.round')}</th>
            <th class="number">${t('manifest.statuses.boarding')}</th>
          </tr>
        </thead>
        <tbody>
          ${slots.map((slot) => buildSlotRow(t, slot))}
        </tbody>
      </table>
    </section>`;
  });
  return { title, body: html`${pages}` };
}
