import type { MessageInput } from '@mls/core/contracts';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Agent } from '../accounts/accounts';
import { type Database, onlyRow } from '../platform/database';
import { NOW } from '../platform/database/columns';
import { AppError, found } from '../platform/errors';
import { ownedBy } from './conversations';
import { excerpt } from './excerpt';
import { digestsOf, type MessageRow } from './messages';
import type { Ending } from './responder';
import { conversations, messages } from './schema';

const TITLE_LENGTH = 60;
const SNIPPET_LENGTH = 140;

/** A question and its reply, as stored. */
export interface Exchange {
  question: MessageRow;
  reply: MessageRow;
}

/** Saves the question with an empty reply. A question that is sent again keeps its row, and its reply if that finished. */
export function openExchange(db: Database, agent: Agent, conversationId: string, { id, text }: MessageInput) {
  return db.transaction(async (tx): Promise<Exchange> => {
    // The update also locks the conversation, so two copies of one send take turns.
    const [conversation] = await tx
      .update(conversations)
      .set({
        title: sql`coalesce(${conversations.title}, ${excerpt(text, TITLE_LENGTH)})`,
        snippet: excerpt(text, SNIPPET_LENGTH),
        lastMessageAt: NOW,
      })
      .where(and(ownedBy(agent), eq(conversations.id, conversationId)))
      .returning({ id: conversations.id });
    found(conversation, 'conversation');

    const earlier = id ? await findExchange(tx, conversationId, id) : {};
    if (earlier.question && earlier.reply?.status === 'done')
      return { question: earlier.question, reply: earlier.reply };
    if (earlier.reply) await tx.delete(messages).where(eq(messages.id, earlier.reply.id));

    const [question] = earlier.question
      ? [earlier.question]
      : await tx
          .insert(messages)
          .values({ id, conversationId, role: 'user', status: 'done', text })
          .onConflictDoNothing()
          .returning();
    if (!question) throw new AppError('conflict', 'That message id is already in use.');

    const reply = {
      conversationId,
      role: 'assistant',
      status: 'streaming',
      replyTo: question.id,
      position: question.position + 1,
    } as const;
    return { question, reply: onlyRow(await tx.insert(messages).values(reply).returning()) };
  });
}

async function findExchange(
  db: Database,
  conversationId: string,
  questionId: string,
): Promise<Partial<Exchange>> {
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationId),
        or(eq(messages.id, questionId), eq(messages.replyTo, questionId)),
      ),
    );
  return {
    question: rows.find(({ role }) => role === 'user'),
    reply: rows.find(({ replyTo }) => replyTo === questionId),
  };
}

const stillStreaming = (id: string) => and(eq(messages.id, id), eq(messages.status, 'streaming'));

/** Shows that the reply's server is alive. False once the reply was stopped, replaced or deleted, on any server. */
export async function keepAlive(db: Database, id: string, text: string) {
  const rows = await db
    .update(messages)
    .set({ aliveAt: NOW, text })
    .where(stillStreaming(id))
    .returning({ id: messages.id });
  return rows.length > 0;
}

export async function stopReply(db: Database, id: string) {
  await db.update(messages).set({ status: 'stopped' }).where(stillStreaming(id));
}

type Written = Pick<MessageRow, 'text' | 'cards' | 'status'> & Partial<Ending>;

/** Saves what was written, and returns the reply's final status: a stop that came first stands. */
export async function closeExchange(db: Database, reply: MessageRow, { status, ...written }: Written) {
  const plainText = written.text.replaceAll(/\\(.)|[*_#>|`]/g, '$1');
  const saved = db.$with('saved').as(
    db
      .update(messages)
      .set({
        ...written,
        digests: digestsOf(written.cards),
        status: sql`case when ${messages.status} = 'stopped' then 'stopped' else ${status} end`,
      })
      .where(eq(messages.id, reply.id))
      .returning({ status: messages.status }),
  );
  const [closed] = await db
    .with(saved)
    .update(conversations)
    .set({ snippet: excerpt(plainText, SNIPPET_LENGTH) || conversations.snippet })
    .from(saved)
    .where(eq(conversations.id, reply.conversationId))
    .returning({ status: saved.status });
  return closed?.status ?? 'stopped';
}
