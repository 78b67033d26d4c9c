import {z} from 'zod';
import {byId, id, mediaUrl, nothing, pageOf, paging, requiredText} from '../api/fields';
import {routes} from '../api/route';
import {personSchema} from '../companies';

/** How many of the newest unread announcements come with their count. */
export const UNREAD_SHOWN = 5;

export const announcementSchema = z.object({
  id,
  companyId: id,
  authorId: id,
  author: personSchema,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  postedAt: z.string(),
  editedAt: z.string().nullable(),
  /** Whether the caller has yet to open it. Never true for its author. */
  unread: z.boolean(),
  /** For admins. Both count the audience: the current members other than the author. */
  readCount: z.int().optional(),
  unreadCount: z.int().optional(),
});
export type Announcement = z.infer<typeof announcementSchema>;

const detailSchema = announcementSchema.extend({
  /** For admins: when each of the audience first opened it, by user id. */
  readBy: z.record(z.string(), z.string()).optional(),
});
export type AnnouncementDetail = z.infer<typeof detailSchema>;

const content = z.object({
  title: requiredText(120),
  body: requiredText(10_000),
  imageUrl: mediaUrl.nullish(),
});

export const announcementsApi = routes({
  create: {
    method: 'POST',
    path: '/announcements',
    access: 'admin',
    summary: 'Post an announcement to the whole company',
    body: content.extend({id: id.optional()}),
    reply: detailSchema,
  },
  list: {
    method: 'GET',
    path: '/announcements',
    access: 'member',
    summary: "The company's announcements, newest first",
    query: z.object(paging),
    reply: pageOf(announcementSchema),
  },
  unread: {
    method: 'GET',
    path: '/announcements/unread',
    access: 'member',
    summary: 'How many announcements the caller has not opened, and the newest of them',
    reply: z.object({count: z.int(), items: z.array(announcementSchema)}),
  },
  show: {
    method: 'GET',
    path: '/announcements/:id',
    access: 'member',
    summary: 'One announcement; for admins, with who has read it',
    params: byId,
    reply: detailSchema,
  },
  update: {
    method: 'PUT',
    path: '/announcements/:id',
    access: 'admin',
    summary: 'Replace its content. With `markUnread`, everyone is asked to read it again',
    params: byId,
    body: content.extend({markUnread: z.boolean().optional()}),
    reply: detailSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/announcements/:id',
    access: 'admin',
    summary: 'Delete an announcement with its image and its read marks',
    params: byId,
    reply: nothing,
  },
  markRead: {
    method: 'POST',
    path: '/announcements/:id/read',
    access: 'member',
    summary: 'Record that the caller has opened an announcement',
    params: byId,
    reply: nothing,
  },
});
