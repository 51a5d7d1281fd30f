import { z } from 'zod';
import { AppError } from '../../platform/errors';
import type { FeedSettings } from './presets';

/** A token is renewed once this share of its life has passed. */
const RENEW_AT = 0.9;
const DEFAULT_LIFE_SECONDS = 3600;

const Token = z.string().regex(/^[\x21-\x7e]+$/);
const Grant = z.object({ access_token: Token, expires_in: z.coerce.number().catch(DEFAULT_LIFE_SECONDS) });

/** The environment variables that hold a feed's secrets. */
export function secretNames(mlsId: string, { tokenUrl }: Pick<FeedSettings, 'tokenUrl'>) {
  const prefix = `FEED_${mlsId.toUpperCase().replaceAll('-', '_')}`;
  return tokenUrl ? [`${prefix}_CLIENT_ID`, `${prefix}_CLIENT_SECRET`] : [`${prefix}_TOKEN`];
}

type Post = (url: string, form: URLSearchParams) => Promise<unknown>;

/** A fixed bearer token, or OAuth2 client credentials and the token that they last bought. */
export class Credentials {
  private readonly secrets: string[];
  private readonly granted: string[] = [];
  private renewAt = 0;

  constructor(
    mlsId: string,
    private readonly settings: FeedSettings,
  ) {
    this.secrets = secretNames(mlsId, settings).map((name) => {
      const secret = process.env[name]?.trim();
      if (!secret) throw new AppError('invalid', `Set ${name} in the environment.`);
      if (!Token.safeParse(secret).success)
        throw new AppError('invalid', `${name} must be one word of plain text.`);
      return secret;
    });
  }

  async token(post: Post) {
    const { tokenUrl, scope } = this.settings;
    const [first = '', second = ''] = this.secrets;
    if (!tokenUrl) return first;
    if (Date.now() >= this.renewAt) {
      const form = {
        grant_type: 'client_credentials',
        client_id: first,
        client_secret: second,
        ...(scope && { scope }),
      };
      const grant = Grant.safeParse(await post(tokenUrl, new URLSearchParams(form))).data;
      if (!grant) throw new AppError('unavailable', "The feed's sign-in gave no access token.");
      this.granted.push(grant.access_token);
      this.renewAt = Date.now() + RENEW_AT * 1000 * grant.expires_in;
    }
    return this.granted.at(-1) ?? '';
  }

  /** Returns whether asking again could give another token. */
  discard() {
    this.renewAt = 0;
    return this.settings.tokenUrl !== undefined;
  }

  /** A feed may quote a request in its complaint. */
  hideIn(text: string) {
    const forms = [...this.secrets, ...this.granted].flatMap((secret) => [
      secret,
      encodeURIComponent(secret),
      JSON.stringify(secret).slice(1, -1),
    ]);
    return forms.reduce((hidden, secret) => hidden.replaceAll(secret, '[secret]'), text);
  }
}
