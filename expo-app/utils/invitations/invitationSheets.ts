import { buildInvitationPath, formatCode } from '@loadcall/shared/access/invitationLink';
import { groupByDelegation } from '@loadcall/shared/access/personalInvitations';
import type { PersonalInvitation } from '@loadcall/shared/models/access';
import type { Competition } from '@loadcall/shared/models/competition';
import type { TFunction } from 'i18next';
import QRCode from 'qrcode';
import { html, Html } from '@/utils/printing/html';
import type { PrintSheet } from '@/utils/printing/printDocument';

export interface InvitationSheetContext {
  t: TFunction;
  competition: Competition;
  origin: string;
}

async function renderQrCode({ competition, origin }: InvitationSheetContext, code: string): Promise<Html> {
  const link = origin + buildInvitationPath({ competitionId: competition.id, code });
  return new Html(await QRCode.toString(link, { type: 'svg' }));
}

export async function buildPoster(context: InvitationSheetContext, code: string): Promise<PrintSheet> {
  const { t, competition, origin } = context;
  const body = html`<main class="poster">
    <h1 dir="auto">${competition.name}</h1>
    <p class="muted" dir="auto">${competition.eventName ?? competition.venueName}</p>
    ${await renderQrCode(context, code)}
    <p class="code" dir="ltr">${formatCode(code)}</p>
    <p>${t('invitations.posterText')}</p>
    <p class="muted" dir="ltr">${origin}</p>
  </main>`;
  return { title: competition.name, body };
}

async function renderSlip(
  context: InvitationSheetContext,
  { name, bib, delegation, activeCode }: PersonalInvitation,
): Promise<Html | null> {
  if (!activeCode) return null;
  const { t, competition, origin } = context;
  return html`<article class="slip">
    ${await renderQrCode(context, activeCode.code)}
    <div>
      <p class="muted"><bdi>${competition.eventName ?? competition.name}</bdi></p>
      <h3><bdi>${name}</bdi></h3>
      <p><bdi>${delegation}</bdi> ${bib && html`<bdi>#${bib}</bdi>`}</p>
      <p class="code"><bdi>${formatCode(activeCode.code)}</bdi></p>
      <p class="muted">${t('invitations.slipText')}</p>
      <p class="muted"><bdi>${origin}</bdi></p>
    </div>
  </article>`;
}

/** One slip for each active code. Every delegation starts a new page, which can be handed to its leader. */
export async function buildSlips(
  context: InvitationSheetContext,
  invitations: PersonalInvitation[],
): Promise<PrintSheet> {
  const groups = groupByDelegation(invitations.filter(({ activeCode }) => activeCode));
  const pages = await Promise.all(
    [...groups].map(async ([delegation, members]) => {
      const slips = await Promise.all(members.map((member) => renderSlip(context, member)));
      return html`<section class="page">
        <h2><bdi>${delegation ?? context.t('invitations.noDelegation')}</bdi></h2>
        <div class="slips">${slips}</div>
      </section>`;
    }),
  );
  return { title: context.competition.name, body: html`${pages}` };
}
