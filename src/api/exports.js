import { client } from "./client";

// Each request rejects with plus_required for a free user.

/** @type {(importId: string) => Promise<import("./schema").ChatImport>} */
export const getCardExport = (importId) => client.get(`/imports/${importId}/export`);

/** @type {(sessionId: string) => Promise<import("./schema").SessionExport>} */
export const getSessionExport = (sessionId) => client.get(`/sessions/${sessionId}/export`);

/** @type {(reportId: string) => Promise<import("./schema").DeepReport>} */
export const getReportExport = (reportId) => client.get(`/reports/${reportId}/export`);
