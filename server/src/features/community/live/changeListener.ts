import { HEARTBEAT_INTERVAL_MS } from '@stillpond/contract/routes/live';
import pg from 'pg';

const TIMEOUT_MS = 10_000;

export interface PostChange {
  type: 'post';
  postId: string;
  threadId: string;
  isNew: boolean;
}

interface AccessChange {
  type: 'access';
  /** The id of a token, a member or an access code. */
  grantId: string;
}

/** What the triggers of the community migration send, in commit order. */
export type Change = PostChange | AccessChange;

interface ChangeHandlers {
  onChange: (change: Change) => void;
  /** Changes are missed from now until the next `connect`. */
  onDisconnect: (error: unknown) => void;
}

interface Connection {
  client: pg.Client;
  listening: Promise<unknown>;
  probeTimer: NodeJS.Timeout;
}

/** This process's LISTEN connection. It opens on demand, so reconnecting clients restore it. */
export class ChangeListener {
  private connection: Connection | null = null;

  constructor(
    private readonly databaseUrl: string,
    private readonly handlers: ChangeHandlers,
  ) {}

  /** Once this resolves, every later commit reaches `onChange`, or `onDisconnect` is called. */
  async connect(): Promise<void> {
    this.connection ??= this.openConnection();
    await this.connection.listening;
  }

  async close(): Promise<void> {
    const { connection } = this;
    this.connection = null;
    clearInterval(connection?.probeTimer);
    await connection?.client.end();
  }

  private openConnection(): Connection {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'stillpond-live',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const handleFailure = (error: unknown): void => {
      if (this.connection?.client !== client) {
        return;
      }
      void this.close();
      this.handlers.onDisconnect(error);
    };
    client.on('error', handleFailure);
    client.on('notification', ({ payload }) => {
      if (payload) {
        this.handlers.onChange(JSON.parse(payload) as Change);
      }
    });

    const listening = client.connect().then(() => client.query('listen community_changes'));
    listening.catch(handleFailure);
    // A connection that only listens would never notice that its peer has gone.
    const probeTimer = setInterval(() => {
      client.query('select 1').catch(handleFailure);
    }, HEARTBEAT_INTERVAL_MS);
    return { client, listening, probeTimer };
  }
}
