import { chunk } from 'es-toolkit';
import { AppError } from '../../platform/errors';
import type { Json } from '../records/media';
import type { ResourceName } from '../schema';
import type { FeedClient } from './client';

const FIELDS = {
  Office: { key: 'OfficeKey', publicId: 'OfficeMlsId' },
  Member: { key: 'MemberKey', publicId: 'MemberMlsId' },
  Property: { key: 'ListingKey', publicId: 'ListingId' },
};

/** A change time further ahead than this is a mistake, and as a bookmark would hide every change until then. */
const CLOCK_SLACK_MS = 10 * 60_000;
/** The fewest `or` terms that a vendor allows in one filter. */
const IDS_PER_REQUEST = 5;

export interface Identity {
  key: string;
  publicId: string;
  version: string;
}

const literal = (text: string) => `'${text.replaceAll("'", "''")}'`;
const textOf = (value: unknown) =>
  typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';

/** One resource of a feed, and the three ways in which it is read. */
export class Resource {
  private readonly fields;
  private readonly versionFields: string[];
  private readonly isReplicated: boolean;

  constructor(
    readonly name: ResourceName,
    private readonly client: FeedClient,
  ) {
    const { changeField, photoChangeField, replicationPath } = client.settings;
    this.fields = FIELDS[name];
    this.versionFields =
      name === 'Property' && photoChangeField ? [changeField, photoChangeField] : [changeField];
    this.isReplicated = name === 'Property' && replicationPath !== undefined;
  }

  identify(record: Json): Identity {
    const version = this.versionFields.map((field) => textOf(record[field])).join(' ');
    return { key: textOf(record[this.fields.key]), publicId: textOf(record[this.fields.publicId]), version };
  }

  isVisible(record: Json) {
    const { visibilityField } = this.client.settings;
    return !visibilityField || record[visibilityField] !== false;
  }

  /** The greatest believable change time among `records` and `earlier`. */
  newestOf(records: Json[], earlier: string | undefined) {
    const limit = Date.now() + CLOCK_SLACK_MS;
    return records
      .map((record) => textOf(record[this.client.settings.changeField]))
      .filter((time) => Date.parse(time) <= limit)
      .reduce<string | undefined>(
        (newest, time) => (newest && Date.parse(newest) >= Date.parse(time) ? newest : time),
        earlier,
      );
  }

  /** Every record changed at or after `since`. `gt` would lose the rest of a tie. */
  changes(since: string | undefined) {
    return this.pages(since, this.expansion, since ? [] : this.onlyVisible);
  }

  /** The identity of every record. */
  async *identities() {
    const $select = [this.fields.key, this.fields.publicId, ...this.versionFields].join();
    for await (const records of this.pages(undefined, { $select }, this.onlyVisible))
      yield* records.map((record) => this.identify(record));
  }

  /** The named records, as far as the feed still has them. */
  async *find(wanted: Omit<Identity, 'version'>[]) {
    const by = this.client.settings.findsByPublicId ? 'publicId' : 'key';
    for (const few of chunk(wanted, IDS_PER_REQUEST)) {
      const filter = few.map((identity) => `${this.fields[by]} eq ${literal(identity[by])}`).join(' or ');
      yield* this.pages(undefined, this.expansion, [`(${filter})`]);
    }
  }

  private get expansion(): Record<string, string> {
    return this.name === 'Property' && !this.isReplicated && this.client.settings.photos !== 'none'
      ? { $expand: 'Media' }
      : {};
  }

  private get onlyVisible() {
    const { visibilityField } = this.client.settings;
    return visibilityField ? [`${visibilityField} eq true`] : [];
  }

  /** Follows next links. A full page without one may have been capped, so the query goes on from where it ended. */
  private async *pages(start: string | undefined, options: Record<string, string>, filters: string[]) {
    const { pageSize, order } = this.client.settings;
    let since = start;
    let seen = 0;
    let url = this.urlOf(since, options, filters);
    for (let previousKeys = ''; ;) {
      const { records, next } = await this.client.page(url);
      if (records.length === 0) return;
      const keys = JSON.stringify(records.map((record) => this.identify(record)));
      if (keys === previousKeys)
        throw new AppError('unavailable', `The feed keeps sending the same page of ${this.name}.`);
      previousKeys = keys;
      yield records;
      seen += records.length;
      if (!next && (records.length < pageSize || this.isReplicated)) return;
      const newest = next || order === 'none' ? since : this.newestOf(records, since);
      if (newest !== since) [since, seen, previousKeys] = [newest, 0, ''];
      url = next ?? this.urlOf(since, seen > 0 ? { ...options, $skip: String(seen) } : options, filters);
    }
  }

  private urlOf(since: string | undefined, options: Record<string, string>, filters: string[]) {
    const { url, originatingSystem, filter, query, order, sendsTop, pageSize, changeField, replicationPath } =
      this.client.settings;
    const changed = this.versionFields.map((field) => `${field} ge ${since}`);
    const $filter = [
      originatingSystem && `OriginatingSystemName eq ${literal(originatingSystem)}`,
      this.name === 'Property' && filter && `(${filter})`,
      since && (changed.length > 1 ? `(${changed.join(' or ')})` : changed[0]),
      ...filters,
    ]
      .filter(Boolean)
      .join(' and ');
    const all = {
      ...($filter && { $filter }),
      ...(order === 'asked' && { $orderby: `${changeField},${this.fields.key}` }),
      ...(sendsTop && { $top: String(pageSize) }),
      ...options,
      ...Object.fromEntries(new URLSearchParams(query)),
    };
    // URLSearchParams would write a space as +, which OData does not take for one.
    const search = Object.entries(all).map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return new URL(
      `${url.replace(/\/$/, '')}/${this.isReplicated ? replicationPath : this.name}?${search.join('&')}`,
    );
  }
}
