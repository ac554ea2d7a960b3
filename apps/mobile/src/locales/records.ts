import { roleNames } from './roles';
import type { Wording } from './wording';

/** The words for records, which families and staff share. */
export const records = {
  section: {
    academic: ['Akademik', 'Academic'],
    attendance: ['Kehadiran', 'Attendance'],
    recitation: ['Hafalan', 'Recitation'],
    permits: ['Perizinan', 'Permits'],
    health: ['Kesehatan', 'Health'],
    activities: ['Kegiatan', 'Activities'],
    reports: ['Rapor', 'Reports'],
  },
  oddTerm: ['Ganjil', 'Term 1'],
  evenTerm: ['Genap', 'Term 2'],
  attendance: {
    present: ['Hadir', 'Present'],
    sick: ['Sakit', 'Sick'],
    permitted: ['Izin', 'Leave'],
    absent: ['Alpa', 'Absent'],
  },
  permit: {
    requested: ['Menunggu', 'Waiting'],
    approved: ['Disetujui', 'Approved'],
    rejected: ['Ditolak', 'Rejected'],
    cancelled: ['Dibatalkan', 'Cancelled'],
    lapsed: ['Kedaluwarsa', 'Lapsed'],
    out: ['Di luar', 'Out'],
    overdue: ['Lewat batas', 'Overdue'],
    returned: ['Sudah kembali', 'Returned'],
    late: ['Terlambat', 'Late'],
  },
  recitationKind: {
    memorisation: ['Hafalan baru', 'Memorisation'],
    review: ['Murajaah', 'Review'],
    reading: ['Tilawah', 'Reading'],
  },
  recitationGrade: { A: ['A', 'A'], B: ['B', 'B'], C: ['C', 'C'], repeat: ['Ulang', 'Repeat'] },
  groupKind: {
    class: ['Kelas', 'Class'],
    diniyah: ['Kelas diniyah', 'Diniyah class'],
    halaqah: ['Halaqah', 'Halaqah'],
    dorm: ['Asrama', 'Dorm'],
    room: ['Kamar', 'Room'],
  },
  studentStatus: {
    incoming: ['Belum masuk', 'Not yet arrived'],
    active: ['Aktif', 'Active'],
    on_leave: ['Cuti', 'On leave'],
    graduated: ['Lulus', 'Graduated'],
    withdrawn: ['Keluar', 'Withdrawn'],
  },
  relation: { father: ['Ayah', 'Father'], mother: ['Ibu', 'Mother'], guardian: ['Wali', 'Guardian'] },
  role: roleNames,
} satisfies Wording;
