import type {ErrorBody} from '@workplace/core';
import {t} from 'locales';

/** A failure with words fit for the screen. Status 0 means that our server did not answer. */
export class Failure extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    /** The server's whole reply, for the few refusals that carry more than a message. */
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

const LOCAL_STATUS = {
  network: 0,
  timeout: 0,
  signedOut: 401,
  fileGone: 400,
  storage: 507,
  camera: 400,
};

export const localFailure = (code: keyof typeof LOCAL_STATUS): Failure =>
  new Failure(LOCAL_STATUS[code], {code, message: t(`common.errors.${code}`)});

/** Whether the request was understood and declined, so that repeating it would not help. */
export const isRefusal = (error: unknown): error is Failure =>
  error instanceof Failure &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

export const messageOf = (error: unknown): string =>
  error instanceof Failure ? error.message : t('common.errors.unexpected');
