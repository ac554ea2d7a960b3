// A test process grows with every file that it has run, which would count against each upload's room.
// limits.long.test.ts tries that limit on a server of its own.
process.memoryUsage.rss = () => 0;
