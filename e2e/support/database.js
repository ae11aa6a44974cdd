const serverDsn = process.env.MYSQL_DSN ?? 'root@tcp(127.0.0.1:3306)/';

/** The database of the server that the specs run against. */
const MYSQL_DSN = serverDsn.replace(/\/\w*(?=\?|$)/, '/rendeu_e2e');

module.exports = { MYSQL_DSN };
