import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type SubscribeMessage } from '@stillpond/contract/routes/live';
import pLimit from 'p-limit';

import { requireMember } from '../../../platform/auth/authenticate';
import { findTokenCaller } from '../../../platform/auth/tokens';
import type { Server } from '../../../platform/server';
import { getVisiblePost } from '../reading';
import { toViewer } from '../visibility';
import { type Change, ChangeListener, type PostChange } from './changeListener';
import { deliverChange, type Recipient } from './delivery';
import { Multimap } from './multimap';
import { broadcastMessage } from './sockets';

export const MAX_SOCKETS_PER_MEMBER = 20;

interface Subscription extends Recipient {
  threadId: string;
  /** The token, member and access code on which the subscription depends. */
  grantIds: string[];
}

/** The subscribed sockets of this process. */
export class Subscriptions {
  private readonly byThread = new Multimap<Subscription>();
  private readonly byGrant = new Multimap<Subscription>();
  /** Delivers one change at a time, so that an older state never overtakes a newer one. */
  private readonly enqueueDelivery = pLimit(1);
  private readonly listener: ChangeListener;
  /** Increases whenever an authorisation that is in progress may have become stale. */
  private generation = 0;

  constructor(private readonly server: Pick<Server, 'db' | 'clock' | 'config' | 'http'>) {
    this.listener = new ChangeListener(server.config.databaseUrl, {
      onChange: (change) => this.handleChange(change),
      onDisconnect: (error) => this.handleDisconnect(error),
    });
  }

  /** @throws ApiError unless the message's token is that of a member who may read the thread. */
  async subscribe(socket: WebSocket, message: SubscribeMessage): Promise<void> {
    const { generation } = this;
    await this.listener.connect();
    const caller = requireMember(await findTokenCaller(this.server, message.token));
    const viewer = toViewer(caller);
    const thread = await getVisiblePost(this.server.db, viewer, 'thread', message.threadId);
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    if (generation !== this.generation) {
      return this.subscribe(socket, message);
    }

    const grantIds = [caller.tokenId, caller.member.id, caller.code.id];
    this.addSubscription({ ...viewer, socket, threadId: thread.id, grantIds });
    broadcastMessage([socket], { type: 'subscribed' });
  }

  close(): Promise<void> {
    this.enqueueDelivery.clearQueue();
    return this.listener.close();
  }

  private addSubscription(subscription: Subscription): void {
    const { socket, threadId, grantIds, memberId } = subscription;
    this.byThread.add(threadId, subscription);
    for (const grantId of grantIds) {
      this.byGrant.add(grantId, subscription);
    }
    socket.on('close', () => {
      this.byThread.delete(threadId, subscription);
      for (const grantId of grantIds) {
        this.byGrant.delete(grantId, subscription);
      }
    });
    // The oldest are closed, since a phone that changes network leaves dead sockets behind.
    const excess = this.byGrant.get(memberId).slice(0, -MAX_SOCKETS_PER_MEMBER);
    closeSubscriptions(excess, CLOSE_CODES.tooManySockets);
  }

  private handleChange(change: Change): void {
    if (change.type === 'post') {
      void this.enqueueDelivery(() => this.deliverToThread(change));
    } else {
      this.generation += 1;
      closeSubscriptions(this.byGrant.get(change.grantId), CLOSE_CODES.accessDenied);
    }
  }

  private async deliverToThread(change: PostChange): Promise<void> {
    const subscriptions = this.byThread.get(change.threadId);
    if (subscriptions.length === 0) {
      return;
    }
    try {
      await deliverChange(this.server.db, change, subscriptions);
    } catch (error) {
      this.server.http.log.error({ err: error }, 'Live delivery failed');
      closeSubscriptions(subscriptions, CLOSE_CODES.tryAgainLater);
    }
  }

  private handleDisconnect(error: unknown): void {
    this.server.http.log.error({ err: error }, 'LISTEN connection lost');
    this.generation += 1;
    closeSubscriptions(this.byThread.values(), CLOSE_CODES.tryAgainLater);
  }
}

function closeSubscriptions(subscriptions: Subscription[], closeCode: number): void {
  for (const { socket } of subscriptions) {
    socket.close(closeCode);
  }
}
