import { id, label, paging } from '../../core/fields';
import { optional, orBlank } from '../../core/schema';

/** Whom an entry is about, in a list that spans the school. */
export const aboutStudent = { studentId: id, studentName: label, studentClass: orBlank(label) };

/** `search` is part of a student's name or number. */
export const searchable = { search: optional(orBlank(label)), ...paging };
