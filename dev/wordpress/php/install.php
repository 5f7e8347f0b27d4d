<?php
// Reads the site's URL from stdin. Runs in the directory that holds db.sock and site/.
(new mysqli('localhost', 'root', '', '', 0, 'db.sock'))->query('CREATE DATABASE wordpress');

define('WP_INSTALLING', true);
define('WP_SITEURL', stream_get_contents(STDIN));
// These override core functions: no e-mail and no sample posts.
function wp_new_blog_notification() {}
function wp_install_defaults() {
    wp_insert_term('غير مصنف', 'category', ['slug' => 'uncategorized']);
}
require 'site/wp-load.php';
require ABSPATH . 'wp-admin/includes/upgrade.php';

// wp_install() would probe permalinks over HTTP.
add_filter('pre_http_request', fn() => new WP_Error('http_disabled', 'HTTP is disabled during installation'));
wp_install('صحيفة تجريبية', 'admin', 'admin@example.test', true, '', wp_generate_password());
wp_update_user(['ID' => 1, 'display_name' => 'هيئة التحرير']);
update_option('timezone_string', 'Africa/Khartoum');
update_option('permalink_structure', '/%postname%/');
