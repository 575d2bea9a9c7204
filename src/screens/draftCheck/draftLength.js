import { countCodePoints, formatLength } from "../../utils/text";

export const MAX_DRAFT_LENGTH = 2000;

export const isDraftTooLong = (draft) => countCodePoints(draft) > MAX_DRAFT_LENGTH;

export const formatDraftLength = (draft) => formatLength(countCodePoints(draft), MAX_DRAFT_LENGTH);
