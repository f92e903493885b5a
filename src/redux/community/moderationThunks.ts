import {
  createBlock,
  createReport,
  deleteBlock,
  listBlocks,
} from '../../services/api/communityApi';
import type { ApiSchemas } from '../../services/api/types';
import { memberBlocked, memberUnblocked } from '../slices/communitySlice';
import type { AppThunk } from '../types';

export function reportCombination(
  combinationId: string,
  input: ApiSchemas['ReportInput'],
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api }) =>
    createReport(api, combinationId, input);
}

export function fetchBlockedMembers(): AppThunk<
  Promise<ApiSchemas['BlockedUser'][]>
> {
  return (_dispatch, _getState, { api }) => listBlocks(api);
}

export function blockMember(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await createBlock(api, userId);
    dispatch(memberBlocked(userId));
  };
}

export function unblockMember(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await deleteBlock(api, userId);
    dispatch(memberUnblocked());
  };
}
