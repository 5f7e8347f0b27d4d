import { openService } from "./open-service";
import { tap, typeText } from "./reader-actions";

export function openVerifyScreen() {
  return openService("تحقق من خبر");
}

export async function submitClaim(claimText) {
  await typeText("نص الخبر", claimText);
  await tap("button", "إرسال الطلب");
}
