import type {UseQueryResult} from '@tanstack/react-query';
import type {Page} from '@workplace/core';
import {rulesApi, type RuleDetail} from '@workplace/core/attendance';
import {useReply} from './api/queries';

/** The company's rules, the default first. For admins only. */
export const useRules = (): UseQueryResult<Page<RuleDetail>> =>
  useReply('attendance', rulesApi.list, {}, {stored: true});
