// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';
import m0001 from './0001_format_v2.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001
    }
  }
// 24ec2cfb691510c5638e598a7c3312477534671d
