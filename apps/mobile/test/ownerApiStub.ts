import type {
  Account,
  Box,
  Channel,
  Message,
  Suggestion,
  SuggestionThread,
} from '../src/api/generated';
import { buildAccount, buildBox, buildChannel, buildMessage } from './factories';
import { buildErrorResponse, HttpStub, type StubRequest } from './httpStub';

export interface OwnerFixtures {
  account?: Account;
  boxes?: Box[];
  suggestions?: (Suggestion & Partial<SuggestionThread>)[];
}

type BoxBody = Partial<Box> & { password?: string | null };

/**
 * Answers the owner's routes from mutable fixtures. It stores what it is sent and enforces none of
 * the server's rules; a test gets a rejection by overriding a route with `on`.
 */
export class OwnerApiStub extends HttpStub {
  account = buildAccount();
  boxes: Box[] = [];
  suggestions: SuggestionThread[] = [];
  private sessionCount = 0;

  constructor(fixtures: OwnerFixtures) {
    super();
    this.setFixtures(fixtures);
    this.addAccountRoutes();
    this.addBoxRoutes();
    this.addSuggestionRoutes();
  }

  setFixtures({ account = buildAccount(), boxes = [buildBox()], suggestions = [] }: OwnerFixtures) {
    this.account = { ...account };
    this.boxes = boxes.map((box) => ({ ...box }));
    this.suggestions = [];
    this.addSuggestions(suggestions);
  }

  addSuggestions(rows: Suggestion[]) {
    this.suggestions.push(...rows.map((row) => ({ messages: [], flaggedWords: [], ...row })));
  }

  updateSuggestions(ids: string[], changes: Partial<SuggestionThread>) {
    this.suggestions = this.suggestions.map((row) =>
      ids.includes(row.id) ? { ...row, ...changes } : row,
    );
  }

  deleteSuggestions(ids: string[]) {
    this.suggestions = this.suggestions.filter((row) => !ids.includes(row.id));
  }

  private addAccountRoutes() {
    const createSession = () => ({ sessionToken: `session-${++this.sessionCount}` });
    this.on('GET /health', () => ({}));
    this.on('POST /auth/link', () => undefined);
    this.on('POST /auth/verify', createSession);
    this.on('POST /auth/apple', createSession);
    this.on('DELETE /auth/session', () => undefined);
    this.on('GET /account', () => this.account);
    this.on('PATCH /account', ({ body }) => Object.assign(this.account, body));
    this.on('DELETE /account', () => undefined);
  }

  private addBoxRoutes() {
    this.on('GET /boxes', () => ({
      items: this.boxes.map((box) => this.addCounts(box)),
      nextCursor: null,
    }));
    this.on<BoxBody>('POST /boxes', ({ body: { password, ...fields } }) => {
      const box = buildBox({ status: 'draft', hasPassword: Boolean(password), ...fields });
      this.boxes = [box, ...this.boxes.filter(({ id }) => id !== box.id)];
      return box;
    });
    this.onBox<BoxBody>('PATCH /boxes/:boxId', (box, { body: { password, ...fields } }) => {
      const hasPassword = password === undefined ? box.hasPassword : password !== null;
      return this.addCounts(Object.assign(box, fields, { hasPassword }));
    });
    this.on('DELETE /boxes/:boxId', ({ params }) => {
      this.boxes = this.boxes.filter((box) => box.id !== params.boxId);
      this.suggestions = this.suggestions.filter((row) => row.boxId !== params.boxId);
    });
    this.onBox<Partial<Channel>>('POST /boxes/:boxId/channels', (box, { body }) => {
      const channel = buildChannel(body);
      box.channels = [...box.channels, channel];
      return channel;
    });
    this.onBox('DELETE /boxes/:boxId/channels/:channelId', (box, { params }) => {
      box.channels = box.channels.filter((channel) => channel.id !== params.channelId);
    });
    this.on('GET /slugs/:slug', () => ({ available: true }));
  }

  private addSuggestionRoutes() {
    this.on('GET /suggestions', ({ query }) => {
      const cursor = Number(query.cursor ?? Infinity);
      const rows = this.findRows(query).filter((row) => row.activitySequence < cursor);
      const items = rows.slice(0, Number(query.limit));
      const lastSequence = items[items.length - 1]?.activitySequence;
      return { items, nextCursor: rows.length > items.length ? String(lastSequence) : null };
    });
    this.onThread('GET /suggestions/:id', (thread) => thread);
    this.on('GET /suggestions/count', ({ query }) => ({ count: this.findRows(query).length }));
    this.on<{ ids: string[] }>('PATCH /suggestions', ({ body: { ids, ...changes } }) =>
      this.updateSuggestions(ids, changes),
    );
    this.on<{ ids: string[] }>('POST /suggestions/delete', ({ body }) =>
      this.deleteSuggestions(body.ids),
    );
    this.onThread<Partial<Message>>('POST /suggestions/:id/messages', (thread, { body }) => {
      const message = buildMessage(body);
      const messages = [...thread.messages.filter(({ id }) => id !== message.id), message];
      Object.assign(thread, { messages, replied: true, awaitingReply: false, hasFollowUp: false });
      return message;
    });
  }

  private onBox<Body>(route: string, handler: (box: Box, request: StubRequest<Body>) => unknown) {
    this.on<Body>(route, (request) => {
      const box = this.boxes.find(({ id }) => id === request.params.boxId);
      return box ? handler(box, request) : buildErrorResponse(404, 'not_found');
    });
  }

  private onThread<Body>(
    route: string,
    handler: (thread: SuggestionThread, request: StubRequest<Body>) => unknown,
  ) {
    this.on<Body>(route, (request) => {
      const thread = this.suggestions.find(({ id }) => id === request.params.id);
      return thread ? handler(thread, request) : buildErrorResponse(404, 'not_found');
    });
  }

  /** Supports `search` and the parameters that equal a field of the row. */
  private findRows({ search, ...query }: Record<string, string>): Suggestion[] {
    return this.suggestions
      .filter((row) =>
        Object.entries(row).every(
          ([name, value]) => !(name in query) || query[name] === `${value}`,
        ),
      )
      .filter((row) => !search || row.body?.toLowerCase().includes(search.toLowerCase()))
      .map(({ messages, flaggedWords, ...row }) => ({
        ...row,
        searchExcerpt: search ? [{ text: row.body ?? '', highlighted: true }] : null,
      }))
      .sort((first, second) => second.activitySequence - first.activitySequence);
  }

  /** Adds the stub's suggestions to the counts that the box fixture was given. */
  private addCounts(box: Box): Box {
    const countRows = (query: Record<string, string>) =>
      this.findRows({ ...query, boxId: box.id }).length;
    return {
      ...box,
      unreadCount: box.unreadCount + countRows({ read: 'false', moderation: 'visible' }),
      flaggedCount: box.flaggedCount + countRows({ moderation: 'flagged' }),
    };
  }
}
