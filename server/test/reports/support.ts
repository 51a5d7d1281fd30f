import sharp from 'sharp';
import { expect } from 'vitest';
import type { Client } from '../support/client';
import { aListing, aSale } from '../support/listings';
import { exportPdf, readPdf } from '../support/pdf';
import type { TestServer } from '../support/server';

export const BROKERAGE = 'Harborline Realty';

const PAGE = { left: 47, right: 565, bottom: 24, top: 760 };

export const aPicture = (shade: number, width = 900, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: { r: shade, g: 120, b: 90 } } });

/** 12 Orchard Way and the sales around it, the best match first. `facts` changes the sale of a given rank. */
export function neighborhood(sales = 6, facts: (rank: number) => object = () => ({}), shared = {}) {
  const subject = aSale({
    address: '12 Orchard Way',
    listDate: '2021-02-01',
    contractDate: '2021-02-20',
    closeDate: '2021-03-15',
    closePrice: 333_000,
    ...shared,
    ...facts(0),
  });
  const comps = Array.from({ length: sales }, (_, index) =>
    aSale({
      address: `${201 + index} Millbrook Dr`,
      lat: 41.23 + 0.0007 * (index + 1),
      lng: -80.57 + 0.0004 * (index % 2 ? index : -index),
      livingSqft: 2000 + 21 * (index + 1),
      closePrice: 480_000 + 7300 * index,
      ...shared,
      ...facts(index + 1),
    }),
  );
  const rival = aListing({ address: '77 Rival Ct', listPrice: 512_345, lat: 41.231, ...shared });
  return [subject, ...comps, rival];
}

export async function agentWith(server: TestServer, listings = neighborhood(), settings = {}) {
  const agent = await server.agentWith({ listings, settings });
  await agent.patch('/me', { brokerageName: BROKERAGE, displayName: 'Dana Whitfield' });
  return agent;
}

export async function pullComps(agent: Client, home = '12 Orchard Way') {
  const { cards, messageId, conversationId } = await agent.ask(`Pull comps for ${home}`);
  const { compSet } = cards[0].data;
  return {
    compSet,
    conversationId,
    request: { messageId, kind: 'comps' },
    change: async (patch: object) => (await agent.patch(`/comp-sets/${compSet.id}`, patch)).body,
  };
}

/** Exports and reads a PDF, and checks on the way that no text leaves the margins or lies over other text. */
export async function printed(agent: Client, request: object) {
  const pdf = await readPdf((await exportPdf(agent, request)).bytes);
  for (const { runs } of pdf.pages) {
    const outside = runs.filter(
      ({ x, y, width }) => x < PAGE.left || x + width > PAGE.right || y < PAGE.bottom || y > PAGE.top,
    );
    expect(outside).toEqual([]);
    const overlaps = runs.flatMap((a, index) =>
      runs
        .slice(index + 1)
        .filter((b) => Math.abs(a.y - b.y) < 0.7 * Math.min(a.size, b.size))
        .filter((b) => Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 1)
        .map((b) => [a.text, b.text]),
    );
    expect(overlaps).toEqual([]);
  }
  return pdf;
}
