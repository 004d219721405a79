-- The latest code that was mailed to an address for one purpose.
CREATE TABLE one_time_codes (
  realm text NOT NULL CHECK (realm IN ('supplier', 'staff')),
  email text NOT NULL CHECK (email = lower(email)),
  purpose text NOT NULL CHECK (purpose IN ('sign_up', 'sign_in', 'reset_password', 'confirm_identity')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (realm, email, purpose)
);

ALTER TABLE members ADD COLUMN invitation_language language_code NOT NULL DEFAULT 'en';
CREATE UNIQUE INDEX members_one_row_per_address ON members (business_id, email)
  WHERE invite_status <> 'removed';
CREATE INDEX ON members (email) WHERE invite_status = 'invited';

CREATE VIEW open_invitations AS
SELECT
  invitation.id AS member_id,
  invitation.email,
  invitation.invitation_language AS language,
  invitation.created_at,
  businesses.id AS business_id,
  businesses.name AS business_name,
  users.name AS owner_name,
  users.email AS owner_email
FROM members invitation
JOIN businesses ON businesses.id = invitation.business_id
JOIN members owner
  ON owner.business_id = businesses.id AND owner.role = 'owner' AND owner.invite_status = 'active'
JOIN users ON users.id = owner.user_id
WHERE invitation.invite_status = 'invited';

-- A published version is never changed, because signatures refer to it.
CREATE TABLE agreements (
  version integer PRIMARY KEY CHECK (version > 0),
  text_en text NOT NULL CHECK (text_en <> ''),
  text_zh text NOT NULL CHECK (text_zh <> ''),
  -- NULL for the default agreement.
  publisher_id uuid REFERENCES users,
  published_at timestamptz NOT NULL
);

-- One row per submission: its signature and head office's decision.
CREATE TABLE applications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  business_id uuid NOT NULL REFERENCES businesses,
  -- The business's name when it signed. Its owner can change the current one.
  legal_name text NOT NULL,
  contact_role text NOT NULL,
  agreement_version integer NOT NULL REFERENCES agreements,
  agreement_language language_code NOT NULL,
  signer_id uuid NOT NULL REFERENCES users,
  signer_name text NOT NULL CHECK (signer_name <> ''),
  signed_at timestamptz NOT NULL,
  decision text CHECK (decision IN ('approved', 'rejected')),
  reject_reason text,
  reviewer_id uuid REFERENCES users,
  reviewed_at timestamptz,
  CHECK (num_nulls(decision, reviewer_id, reviewed_at) IN (0, 3)),
  CHECK ((decision IS NOT DISTINCT FROM 'rejected') = (reject_reason IS NOT NULL))
);
CREATE INDEX ON applications (business_id, id);
CREATE UNIQUE INDEX applications_one_undecided_per_business ON applications (business_id)
  WHERE decision IS NULL;

-- The time of the latest submission, which orders the review queue.
ALTER TABLE businesses ADD COLUMN submitted_at timestamptz;
CREATE INDEX ON businesses (status, submitted_at, id);

-- The contract's ApplicationSummary. A closed business has no owner.
CREATE VIEW application_summaries AS
SELECT
  businesses.id AS business_id,
  businesses.name,
  businesses.types,
  businesses.country,
  businesses.city,
  businesses.status,
  businesses.submitted_at,
  users.name AS owner_name,
  users.email AS owner_email
FROM businesses
LEFT JOIN members owner
  ON owner.business_id = businesses.id AND owner.role = 'owner' AND owner.invite_status = 'active'
LEFT JOIN users ON users.id = owner.user_id
WHERE businesses.submitted_at IS NOT NULL;

INSERT INTO agreements (version, published_at, text_en, text_zh) VALUES (1, now(),
$$This agreement is between the business named in this application (the Supplier) and the sourcing company that runs this Seamlane workspace (Head Office).

1. Your details
The details, certificates and stock that the Supplier lists are true and kept up to date. The person who signs may act for the Supplier.

2. Orders
An order may be offered to several suppliers, and goes to the first that accepts. Accepting commits the Supplier to the order's quantity, due date and tech pack. Approval as a supplier does not promise any orders.

3. Prices and payment
The price and payment terms of a custom order are those of the latest quote that Head Office approves. A catalog order has its stated price.

4. Samples and quality
Bulk production starts after Head Office approves the sample. Goods match the approved sample and the current tech pack. Head Office may inspect them before they ship.

5. Delays
The Supplier reports a delay in Seamlane as soon as it is known. A due date changes only when Head Office changes it.

6. Ready stock
Stock that the Supplier agrees to hold is not sold to anyone else until the hold ends.

7. Confidentiality
Tech packs, artwork, labels, prices and buyers' names are used only to fulfil the order. Branded goods, including overruns and seconds, are not sold or shown to others.

8. Working conditions and subcontracting
The Supplier follows the labour, safety and environmental laws where it works, and uses no child or forced labour. It subcontracts only with Head Office's written consent.

9. Your team
The Supplier is responsible for what the people it invites do in Seamlane, and removes them when they leave.

10. Ending this agreement
Either side may end this agreement by written notice. Accepted orders are completed unless both sides agree otherwise. Section 7 continues to apply, and Head Office keeps order records and this signature.$$,
$$本协议由本申请所列企业（下称“供应商”）与运营本 Seamlane 工作台的采购公司（下称“总部”）订立。

一、企业资料
供应商保证所填写的资料、证书和现货信息真实，并及时更新。签署人有权代表供应商。

二、订单
同一订单可能同时发给多家供应商，由最先接单者承接。接单即表示供应商承诺按订单的数量、交货期和工艺单履约。通过入驻审核不代表总部承诺下单。

三、价格与付款
定制订单的价格和付款条件以总部最新批准的报价为准；现货款订单以订单标明的价格为准。

四、样品与质量
总部确认样品后方可开始大货生产。货品应与确认样及现行工艺单一致。总部有权在发货前验货。

五、延期
供应商得知可能延期时，应立即在 Seamlane 中上报。交货期仅在总部调整后方可变更。

六、现货
供应商同意留货后，在留货结束前不得将该批货品售予他人。

七、保密
工艺单、图稿、唛头、价格和客户名称仅可用于履行相应订单。带有品牌标识的货品（包括尾货和次品）不得向他人出售或展示。

八、用工与外发
供应商应遵守所在地的劳动、安全和环保法律法规，不得使用童工或强迫劳动。未经总部书面同意，不得将订单外发加工。

九、团队成员
供应商对其邀请的成员在 Seamlane 中的操作负责，并应在成员离职时将其移除。

十、协议终止
任何一方均可书面通知对方终止本协议。除双方另有约定外，已接订单应继续完成。协议终止后第七条继续有效，总部将保留订单记录及本次签署记录。$$);
