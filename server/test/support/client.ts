/** Reads server-sent events as they arrive. */
export async function* eventsOf(response: Response) {
  let pending = '';
  for await (const text of response.body.pipeThrough(new TextDecoderStream())) {
    const blocks = (pending + text).split('\n\n');
    pending = blocks.pop();
    for (const block of blocks) {
      const [, name, data] = /^event: (\w+)\ndata: (.*)$/s.exec(block);
      yield { name, data: JSON.parse(data) };
    }
  }
}

/** Calls the API over HTTP, as the app does. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  fetch(method: string, path: string, body?: unknown, init: RequestInit = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(new URL(path, this.url), {
      ...init,
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...init.headers,
      },
    });
  }

  async call(method: string, path: string, body?: unknown) {
    const response = await this.fetch(method, path, body);
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? await response.json() : await response.text() };
  }

  get = (path: string) => this.call('GET', path);
  post = (path: string, body: unknown = {}) => this.call('POST', path, body);
  put = (path: string, body: unknown) => this.call('PUT', path, body);
  patch = (path: string, body: unknown) => this.call('PATCH', path, body);
  delete = (path: string) => this.call('DELETE', path);

  async newConversation(): Promise<string> {
    return (await this.post('/conversations')).body.id;
  }

  /** Asks a question, in a new conversation unless one is named, and waits for the whole reply. */
  async ask(text: string, conversationId?: string, id?: string) {
    conversationId ??= await this.newConversation();
    const response = await this.fetch('POST', `/conversations/${conversationId}/messages`, { text, id });
    if (!response.ok) throw new Error(`The question was refused: ${await response.text()}`);
    const events = [];
    for await (const event of eventsOf(response)) events.push(event);
    const all = (wanted: string) => events.filter(({ name }) => name === wanted).map(({ data }) => data);
    return {
      conversationId,
      text: all('delta')
        .map((delta) => delta.text)
        .join(''),
      cards: all('card'),
      error: all('error')[0],
      ...all('done')[0],
    };
  }
}
