export { AuditLogPage as default } from '@/components/admin/audit-log/AuditLogPage';
