import { randomUUID } from 'node:crypto';

export const VALID_OIB = '69435151530';

export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

/** One user's calls to a running server, over HTTP. */
export class ApiUser {
  token = '';
  company = '';

  constructor(
    readonly url: string,
    readonly email = `${randomUUID()}@example.com`,
  ) {}

  /** `~` in a path stands for the user's company. JSON is parsed; any other answer is a Buffer. */
  async call(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Answer> {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${this.url}/api${path.replace('~', `/companies/${this.company}`)}`, {
      method,
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(json && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, body: content, headers: response.headers };
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown): Promise<any> {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  create(resource: string, values: object): Promise<any> {
    return this.ok('PUT', `~/${resource}/${randomUUID()}`, values);
  }

  async list(resource: string, filter = ''): Promise<any[]> {
    return (await this.ok('GET', `~/${resource}?${filter}`)).items;
  }

  /** A new project with one bill of these rows, as `GET /boqs/{id}` gives it. */
  async createBoq(nodes: object[] = [], title = 'Troškovnik'): Promise<any> {
    const project = await this.create('projects', { name: 'Obiteljska kuća' });
    const boq = await this.create('boqs', { project_id: project.id, title });
    if (nodes.length > 0) await this.ok('POST', `/boqs/${boq.id}/nodes`, { nodes });
    return this.ok('GET', `/boqs/${boq.id}`);
  }
}

/** Makes users on a running server, given a way to learn their sign-in codes. */
export class People {
  constructor(
    readonly url: string,
    readonly codeFor: (email: string) => Promise<string>,
  ) {}

  async signIn(email?: string): Promise<ApiUser> {
    const user = new ApiUser(this.url, email);
    await user.ok('POST', '/auth/email', { email: user.email });
    const { token, memberships } = await user.ok('POST', '/auth/verify', {
      email: user.email,
      code: await this.codeFor(user.email),
    });
    user.token = token;
    user.company = memberships[0]?.company_id ?? '';
    return user;
  }

  /** The admin of a new company. */
  async founder(company: object = {}): Promise<ApiUser> {
    const user = await this.signIn();
    user.company = (
      await user.ok('POST', '/companies', {
        name: 'Gradnja d.o.o.',
        oib: VALID_OIB,
        address: 'Ilica 1',
        ...company,
      })
    ).id;
    return user;
  }

  async colleague(admin: ApiUser, role: string, project_ids: string[] = []): Promise<ApiUser> {
    const { email } = await admin.create('members', {
      email: `${randomUUID()}@example.com`,
      role,
      project_ids,
    });
    return this.signIn(email);
  }
}
