// Written for this product. Both books are in the public domain, and what is said of them follows
// their Standard Ebooks editions: Smith's book I chapter 1 and book V chapter 1, and Franklin's
// chapters 9 and 11. Installations keep their own copies, so a correction needs a migration too.
import type {Language} from '@workplace/core';
import type {Category, LearningContent, Track} from '@workplace/core/learning';

interface Sample extends Record<Language, LearningContent> {
  track: Track;
  category?: Category;
  /** sample.mp3 is this item's English text, without its last paragraph, spoken by eSpeak NG. */
  spoken?: true;
}

const paragraphs = (...all: string[]): string => all.join('\n\n');

export const SAMPLES: readonly Sample[] = [
  {
    track: 'academy',
    category: 'method',
    spoken: true,
    en: {
      title: 'End every call with a date',
      summary: 'A small habit that keeps a customer from being forgotten.',
      body: paragraphs(
        'Before you hang up, agree on the next step: who does what, and by when.',
        'Then write one line about the call, and set the follow-up time straight away. If the customer will not name a day, suggest one.',
        'A date turns a good intention into something that you can be reminded of.',
        'The audio is read by a synthetic voice.',
      ),
    },
    zh: {
      title: '每通电话都以一个日期结束',
      summary: '一个小习惯，让客户不再被遗忘。',
      body: paragraphs(
        '挂电话之前，先约定下一步：谁来做、做什么、何时完成。',
        '然后用一句话记下通话内容，并立刻设好跟进时间。如果客户不愿定日期，就由你提出一个。',
        '有了日期，好的打算才会变成可以被提醒的事。',
        '音频为合成语音朗读的英文版。',
      ),
    },
  },
  {
    track: 'academy',
    category: 'book',
    en: {
      title: 'The Wealth of Nations: the pin factory',
      summary: 'What Adam Smith’s opening example suggests about dividing work in a small team.',
      body: paragraphs(
        'Adam Smith opens The Wealth of Nations (1776) in a workshop that makes pins. Each worker takes one step of the job, or at most two or three, and together they make far more than they could apart.',
        'He gives three reasons: practice makes people skilful, no time is lost in passing from one task to another, and people who attend to one task find tools to ease it.',
        'The second is the easiest to borrow. Put calls with calls and paperwork with paperwork, and see how much of the day comes back.',
        'Later in the book Smith warns that a life spent on a few simple operations dulls the mind. Divide the work, but let people change places.',
      ),
    },
    zh: {
      title: '《国富论》：制针工场',
      summary: '亚当·斯密开篇的例子，对小团队分工有何启发。',
      body: paragraphs(
        '亚当·斯密的《国富论》（1776 年）从一间制针工场写起。每个工人只负责一道工序，至多两三道，合起来的产量远高于各自单干。',
        '他给出三个原因：熟能生巧；省去了在不同工作之间切换的时间；专注于一件事的人会想出省力的工具。',
        '第二点最容易借鉴。把电话集中起来打，把文书集中起来做，看看一天能省出多少时间。',
        '斯密在书的后面也提醒：一生只做几种简单操作，会使人变得迟钝。工作要分，岗位也要轮换。',
      ),
    },
  },
  {
    track: 'digest',
    en: {
      title: 'The Autobiography of Benjamin Franklin',
      summary: 'Work on one habit a week, and keep an honest record.',
      body: paragraphs(
        'Franklin tells how he listed thirteen virtues, gave a week to each in turn, and marked every lapse in a little book.',
        'He admits that he never reached the perfection he aimed at, and that order gave him the most trouble. He still thought himself the better for trying.',
        'For a manager the method matters more than the list: change one thing at a time, and keep a record simple enough to fill in every evening.',
        'This week, choose one habit, such as starting meetings on time, and count the misses.',
      ),
    },
    zh: {
      title: '《富兰克林自传》',
      summary: '每周只练一个习惯，并如实记录。',
      body: paragraphs(
        '富兰克林讲到，他列出十三种美德，每周轮流专注其中一种，并把每次过失记在一个小本子上。',
        '他承认自己从未达到理想中的完美，其中“秩序”最让他头疼。但他仍认为，这番努力让自己变得更好。',
        '对管理者来说，方法比清单更重要：一次只改一件事，记录要简单到每晚都能填完。',
        '这一周，选一个习惯，比如准时开会，然后数一数有几次没做到。',
      ),
    },
  },
  {
    track: 'coaching',
    en: {
      title: 'Delegating in three steps',
      summary: 'A takeaway from Franklin’s Autobiography, with an exercise and room for questions.',
      body: paragraphs(
        'Franklin set up several of his workmen in printing houses of their own. All of these partnerships ended on good terms, which he puts down largely to settling, in writing and beforehand, what each side was to do.',
        '1. Choose a task that you still do only because you always have.',
        '2. Write down the result that you expect, its date, and what the other person may decide alone.',
        '3. Agree on one check along the way, and keep out of it until then.',
        'Try it this week, then ask about whatever proved hard.',
      ),
    },
    zh: {
      title: '学会授权：三个步骤',
      summary: '来自《富兰克林自传》的一条心得，附练习，欢迎提问。',
      body: paragraphs(
        '富兰克林曾资助几位工人开办自己的印刷所。他认为这些合伙全都好聚好散，很大程度上是因为事先就把双方该做的事白纸黑字写清楚了。',
        '1. 选一件你只是出于习惯才亲自在做的事。',
        '2. 写下你期望的结果、完成日期，以及对方可以自行决定的范围。',
        '3. 约定一次中途检查，在那之前不要插手。',
        '本周就试一试，遇到难处再来提问。',
      ),
    },
  },
];
