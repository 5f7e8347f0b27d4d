<?php
// Runs one editor's action. Reads { action, arguments } from stdin, and prints the result as JSON.
define('WP_IMPORTING', true);
require 'site/wp-load.php';
require ABSPATH . 'wp-admin/includes/admin.php';

function require_success($result) {
    if (is_wp_error($result)) throw new RuntimeException($result->get_error_message());
    return $result;
}

function get_category_id(string $category_path): int {
    $category_id = 0;
    foreach (explode('/', $category_path) as $name) {
        $category_id = (int) require_success(
            term_exists($name, 'category', $category_id) ?: wp_insert_term($name, 'category', ['parent' => $category_id])
        )['term_id'];
    }
    return $category_id;
}

function get_author_id(string $name): int {
    $login = 'author-' . substr(md5($name), 0, 8);
    return username_exists($login) ?: require_success(
        wp_insert_user(['user_login' => $login, 'user_pass' => wp_generate_password(), 'display_name' => $name, 'role' => 'author'])
    );
}

function attach_image(int $post_id, string $source_path, string $caption): void {
    $file_path = wp_upload_dir()['path'] . "/صورة-$post_id.jpg";
    copy($source_path, $file_path);
    $attachment = ['post_mime_type' => 'image/jpeg', 'post_title' => "صورة $post_id", 'post_excerpt' => $caption];
    $attachment_id = require_success(wp_insert_attachment($attachment, $file_path, $post_id, true));
    wp_update_attachment_metadata($attachment_id, wp_generate_attachment_metadata($attachment_id, $file_path));
    set_post_thumbnail($post_id, $attachment_id);
}

function publish_posts(array $posts): array {
    $now = time();
    return array_map(function (array $post) use ($now): string {
        $date_gmt = gmdate('Y-m-d H:i:s', $now - (int) round(($post['minutesAgo'] ?? 0) * 60));
        $post_id = require_success(wp_insert_post(wp_slash([
            'post_title' => $post['title'],
            'post_content' => $post['content'] ?? '<p>نص تجريبي.</p>',
            'post_excerpt' => $post['excerpt'] ?? '',
            'post_date' => get_date_from_gmt($date_gmt),
            'post_date_gmt' => $date_gmt,
            'post_category' => array_map('get_category_id', $post['categories'] ?? []),
            'tags_input' => $post['tags'] ?? [],
            'post_author' => isset($post['author']) ? get_author_id($post['author']) : 1,
            'post_status' => $post['status'] ?? 'publish',
            'post_password' => $post['password'] ?? '',
        ]), true));
        if (isset($post['imagePath'])) attach_image($post_id, $post['imagePath'], $post['imageCaption'] ?? '');
        return (string) $post_id;
    }, $posts);
}

function update_post(string $post_id, array $fields): void {
    require_success(wp_update_post(wp_slash(['ID' => (int) $post_id] + $fields), true));
}

function delete_posts(array $post_ids): void {
    foreach ($post_ids as $post_id) wp_delete_post((int) $post_id, true);
}

['action' => $action, 'arguments' => $arguments] = json_decode(stream_get_contents(STDIN), true, flags: JSON_THROW_ON_ERROR);
wp_set_current_user(1);
wp_defer_term_counting(true);
$result = match ($action) {
    'publish' => publish_posts(...$arguments),
    'update' => update_post(...$arguments),
    'delete' => delete_posts(...$arguments),
};
wp_defer_term_counting(false);
echo json_encode($result);
